import {APP_PAGE_PATH} from '@replywren/contract/dev/playground';
import type {ReactElement} from 'react';
import styles from './PhoneFrame.module.css';

/** In its own frame, the app measures a phone's window and keeps its dialogs. */
export const PhoneFrame = (): ReactElement => (
  <div className={styles.phone}>
    <iframe title="The seller's phone" name="phone" src={APP_PAGE_PATH} />
  </div>
);
