import type {AccountChoice} from '@replywren/contract';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {toggled} from '../../../lib/Helpers/toggled';
import {useAccounts} from '../../../lib/Hooks/useAccounts';
import {Avatar} from '../../Controls/Avatar';
import {Button} from '../../Controls/Button';
import {MenuRow} from '../../Controls/MenuRow';
import {PickerCard} from '../../Controls/PickerCard';

interface PagePickerProps {
  pages: AccountChoice[];
  busy: boolean;
  /** Why the last attempt failed. */
  failure: ReactNode;
  onConnect: (externalIds: string[]) => void;
  onClose: () => void;
}

export const PagePicker = ({
  pages,
  busy,
  failure,
  onConnect,
  onClose,
}: PagePickerProps): ReactElement => {
  const {t} = useTranslation('accounts');
  const statuses = new Map(
    useAccounts().data?.map(({externalId, status}) => [externalId, status]),
  );
  // A Page that needs reconnecting is most likely why the seller logged in.
  const [picked, setPicked] = useState(() =>
    pages
      .map(page => page.externalId)
      .filter(id => statuses.get(id) === 'needs_reconnect'),
  );

  return (
    <PickerCard
      title={t('picker.title')}
      onClose={onClose}
      footer={
        <>
          {failure}
          <Button
            label={t('picker.connect')}
            busy={busy}
            disabled={picked.length === 0}
            onPress={() => onConnect(picked)}
          />
        </>
      }>
      {pages.map(page => {
        const status = statuses.get(page.externalId);
        return (
          <MenuRow
            key={page.externalId}
            role="checkbox"
            leading={<Avatar account={page} />}
            label={page.name}
            hint={status && t(`status.${status}`)}
            checked={picked.includes(page.externalId)}
            onPress={() => setPicked(toggled(picked, page.externalId))}
          />
        );
      })}
    </PickerCard>
  );
};
