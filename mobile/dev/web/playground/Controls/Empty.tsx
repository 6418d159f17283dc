import type {ReactElement, ReactNode} from 'react';
import {type IconName, ICONS} from '../../../../styles/icons';
import styles from './controls.module.css';

interface EmptyProps {
  icon: IconName;
  children: ReactNode;
}

export const Empty = ({icon, children}: EmptyProps): ReactElement => {
  const [width, height, , , outline] = ICONS[icon].icon;
  return (
    <div className={styles.empty}>
      <svg aria-hidden viewBox={`0 0 ${width} ${height}`}>
        <path d={String(outline)} />
      </svg>
      <p>{children}</p>
    </div>
  );
};
