import {type ConnectedAccount, displayHandle} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {moveToAccount} from '../../../lib/Helpers/draft';
import {useOpenAccounts} from '../../../lib/Hooks/useOpenAccounts';
import {Banner} from '../../Controls/Banner';
import {Chip} from '../../Controls/Chip';
import {ChoiceField} from './ChoiceField';
import {useDraftField, useEditing} from './editing';

interface AccountSectionProps {
  accounts: ConnectedAccount[];
}

export const AccountSection = ({
  accounts,
}: AccountSectionProps): ReactElement => {
  const {t} = useTranslation(['editor', 'common']);
  const openAccounts = useOpenAccounts();
  const {draft, account, editable, change} = useEditing();
  const {error} = useDraftField('accountId');

  if (accounts.length === 0) {
    return (
      <Banner
        tint={error ? 'danger' : 'warning'}
        text={t('account.none')}
        action={{
          label: t('account.connect'),
          onPress: openAccounts,
        }}
      />
    );
  }

  const status = account?.status ?? 'disconnected';
  return (
    <ChoiceField
      label={t('account.label')}
      error={error}
      hint={
        draft.accountId && status !== 'connected'
          ? t(`account.${status}`)
          : undefined
      }>
      {accounts.map(choice => {
        const name = displayHandle(choice.platform, choice.name);
        return (
          <Chip
            key={choice.id}
            role="radio"
            icon={choice.platform}
            label={name}
            accessibilityLabel={`${name}, ${t(`common:platforms.${choice.platform}`)}`}
            selected={choice.id === draft.accountId}
            disabled={!editable}
            onPress={() => change(moveToAccount(draft, choice))}
          />
        );
      })}
    </ChoiceField>
  );
};
