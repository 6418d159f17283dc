import type {ComponentProps, ReactElement} from 'react';
import styles from './controls.module.css';

interface ButtonProps extends ComponentProps<'button'> {
  primary?: boolean;
}

export const Button = ({primary, ...props}: ButtonProps): ReactElement => (
  <button className={primary ? styles.primary : styles.button} {...props} />
);
