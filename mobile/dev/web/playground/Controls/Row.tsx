import type {ReactElement, ReactNode} from 'react';
import styles from './controls.module.css';

interface RowProps {
  label: string;
  hint: string;
  children: ReactNode;
}

/** A control, with its name and effect beside it. */
export const Row = ({label, hint, children}: RowProps): ReactElement => (
  <div className={styles.row}>
    <span>
      {label}
      <small aria-live="polite">{hint}</small>
    </span>
    {children}
  </div>
);
