import type {ReactElement, ReactNode} from 'react';
import styles from './controls.module.css';

interface PanelProps {
  title: string;
  picker: ReactNode;
  children: ReactNode;
}

export const Panel = ({title, picker, children}: PanelProps): ReactElement => (
  <section aria-label={title} className={styles.panel}>
    <header>
      <h2>{title}</h2>
      {picker}
    </header>
    {children}
  </section>
);
