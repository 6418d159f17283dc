import styles from './controls.module.css';

interface ProblemProps {
  error: Error | null;
}

export const Problem = ({error}: ProblemProps): React.ReactNode =>
  error && (
    <p role="alert" className={styles.problem}>
      {error.message}
    </p>
  );
