import {type ReactElement, type ReactNode, useEffect, useRef} from 'react';
import styles from './Thread.module.css';

interface ThreadProps {
  label: string;
  /** How many entries it holds. It scrolls to each new one. */
  length: number;
  children: ReactNode;
}

export const Thread = ({
  label,
  length,
  children,
}: ThreadProps): ReactElement => {
  const thread = useRef<HTMLDivElement>(null);

  useEffect(() => {
    thread.current?.scrollTo({
      top: length > 0 ? thread.current.scrollHeight : 0,
    });
  }, [length]);

  return (
    <div
      ref={thread}
      role="log"
      aria-label={label}
      tabIndex={0}
      className={styles.thread}>
      {children}
    </div>
  );
};
