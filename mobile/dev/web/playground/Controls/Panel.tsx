import type {ReactNode} from 'react';
import styles from './controls.module.css';

interface PanelProps {
  title: string;
  picker: ReactNode;
  children: ReactNode;
}

export const Panel = ({
  title,
  picker,
  children,
}: PanelProps): React.JSX.Element => (
  <section aria-label={title} className={styles.panel}>
    <header>
      <h2>{title}</h2>
      {picker}
    </header>
    {children}
  </section>
);
