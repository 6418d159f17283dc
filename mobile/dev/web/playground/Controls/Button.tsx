import type {ComponentProps} from 'react';
import styles from './controls.module.css';

interface ButtonProps extends ComponentProps<'button'> {
  primary?: boolean;
}

export const Button = ({primary, ...props}: ButtonProps): React.JSX.Element => (
  <button className={primary ? styles.primary : styles.button} {...props} />
);
