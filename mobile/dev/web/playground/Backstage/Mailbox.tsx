import type {InboxMail} from '@replywren/contract/dev/playground';
import type {ReactNode} from 'react';
import {Empty} from '../Controls/Empty';
import styles from './Backstage.module.css';

interface MailboxProps {
  mails: InboxMail[];
}

export const Mailbox = ({mails}: MailboxProps): ReactNode =>
  mails.length === 0 ? (
    <Empty icon="mail">
      Mail to any address lands here: sign-in codes, and notices to the seller.
    </Empty>
  ) : (
    mails.map(({to, subject, text, signInCode}, age) => (
      <details
        key={mails.length - age}
        open={age === 0}
        className={styles.mail}>
        <summary>
          <b>{subject}</b>
          <small>To {to}</small>
        </summary>
        {signInCode && <output aria-label="Sign-in code">{signInCode}</output>}
        <p>{text.trim()}</p>
      </details>
    ))
  );
