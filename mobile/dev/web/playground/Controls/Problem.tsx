import type {ReactNode} from 'react';
import styles from './controls.module.css';

interface ProblemProps {
  error: Error | null;
}

export const Problem = ({error}: ProblemProps): ReactNode =>
  error && (
    <p role="alert" className={styles.problem}>
      {error.message}
    </p>
  );
