import type {InboxMail, Shop} from '@replywren/contract/dev/playground';
import {type ReactElement, useSyncExternalStore} from 'react';
import type {Unsubscribe} from '../../../../types/services';
import styles from './Backstage.module.css';
import {Mailbox} from './Mailbox';
import {PhoneControls} from './PhoneControls';
import {ShopControls} from './ShopControls';

const watchHash = (onChange: () => void): Unsubscribe => {
  window.addEventListener('hashchange', onChange);
  return () => window.removeEventListener('hashchange', onChange);
};

interface BackstageProps {
  mails: InboxMail[];
  shop: Shop;
  onRelaunch: () => void;
}

/** The address holds the open tab, so that the app can link to Phone. */
export const Backstage = ({
  mails,
  shop,
  onRelaunch,
}: BackstageProps): ReactElement => {
  const hash = useSyncExternalStore(watchHash, () => location.hash);
  const tabs = [
    {href: '#mailbox', label: 'Mailbox', content: <Mailbox mails={mails} />},
    {
      href: '#shop',
      label: 'Shop',
      content: <ShopControls key={shop.id} shop={shop} />,
    },
    {
      href: '#phone',
      label: 'Phone',
      content: <PhoneControls onRelaunch={onRelaunch} />,
    },
  ] as const;
  const open = tabs.find(({href}) => href === hash) ?? tabs[0];

  return (
    <section aria-label="Backstage" className={styles.backstage}>
      <nav>
        {tabs.map(({href, label}) => (
          <a key={href} href={href} aria-current={href === open.href}>
            {label}
          </a>
        ))}
      </nav>
      <div className={styles.content}>{open.content}</div>
    </section>
  );
};
