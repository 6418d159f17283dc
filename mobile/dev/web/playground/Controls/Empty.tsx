import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import type {ReactNode} from 'react';
import styles from './controls.module.css';

interface EmptyProps {
  icon: IconDefinition;
  children: ReactNode;
}

export const Empty = ({icon, children}: EmptyProps): React.JSX.Element => (
  <div className={styles.empty}>
    <FontAwesomeIcon icon={icon} size={24} color="var(--muted)" />
    <p>{children}</p>
  </div>
);
