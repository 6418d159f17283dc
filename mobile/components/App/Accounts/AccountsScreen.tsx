import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {
  type ConnectedAccount,
  type Platform,
  PLATFORMS,
} from '@replywren/contract';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';
import {useAbout} from '../../../lib/Hooks/useAbout';
import {useAccounts, useAccountsChanged} from '../../../lib/Hooks/useAccounts';
import {useAutomations} from '../../../lib/Hooks/useAutomations';
import {usePlatformLogin} from '../../../lib/Hooks/useConnection';
import {useOnline} from '../../../lib/Hooks/useOnline';
import {usePullToRefresh} from '../../../lib/Hooks/usePullToRefresh';
import type {TabParams} from '../../../types/navigation';
import {AppText} from '../../Controls/AppText';
import {Banner} from '../../Controls/Banner';
import {Button, type ButtonProps} from '../../Controls/Button';
import {Column} from '../../Controls/Column';
import {EmptyState} from '../../Controls/EmptyState';
import {QueryState} from '../../Controls/QueryState';
import {Screen} from '../../Controls/Screen';
import {WaitingBanner} from '../../Controls/WaitingBanner';
import {AccountCard} from './AccountCard';
import {DisconnectDialog} from './DisconnectDialog';
import {TicketRedemption} from './TicketRedemption';

const FirstAutomationBanner = (): ReactElement | null => {
  const {t} = useTranslation('accounts');
  const navigation = useNavigation();
  const online = useOnline();
  return useAutomations().data?.length === 0 ? (
    <Banner
      tint="info"
      icon="bolt"
      text={t('nextStep.text')}
      action={{
        label: t('nextStep.action'),
        disabled: !online,
        onPress: () => {
          // So that Save leads back to the list with the new automation on it.
          navigation.navigate('Tabs', {screen: 'Automations'});
          navigation.navigate('Editor', {});
        },
      }}
    />
  ) : null;
};

export const AccountsScreen = ({
  navigation,
  route,
}: BottomTabScreenProps<TabParams, 'Accounts'>): ReactElement => {
  const {ticket, error} = route.params ?? {};
  const {t} = useTranslation(['accounts', 'common']);
  const online = useOnline();
  const accounts = useAccounts();
  const platforms = useAbout().data?.platforms ?? PLATFORMS;
  const login = usePlatformLogin();
  const pull = usePullToRefresh(useAccountsChanged());
  const [leaving, setLeaving] = useState<ConnectedAccount | null>(null);

  const forgetLastLogin = (): void => navigation.replaceParams({});
  const loginButton = (platform: Platform): Omit<ButtonProps, 'label'> => ({
    busy: login.isPending && login.variables === platform,
    disabled: !online,
    onPress: () => {
      forgetLastLogin();
      login.mutate(platform);
    },
  });

  return (
    <Screen title={t('common:tabs.accounts')} ground="list">
      <QueryState query={accounts}>
        {list => (
          <Column refreshControl={<RefreshControl {...pull} />}>
            {error && (
              <Banner
                tint="danger"
                title={t('notConnected')}
                text={t(`loginErrors.${error}`)}
              />
            )}
            {ticket && (
              <TicketRedemption
                key={ticket}
                ticket={ticket}
                onDone={forgetLastLogin}
              />
            )}
            <WaitingBanner onlyWhenAnswerable />
            {list.map(account => (
              <AccountCard
                key={account.id}
                account={account}
                reconnect={loginButton(account.platform)}
                onDisconnect={() => setLeaving(account)}
              />
            ))}
            {list.length === 0 ? (
              <EmptyState
                icon="accounts"
                title={t('empty.title')}
                text={t('empty.text')}
              />
            ) : (
              <FirstAutomationBanner />
            )}
            {platforms.map(platform => (
              <Button
                key={platform}
                {...loginButton(platform)}
                kind={list.length === 0 ? 'filled' : 'outlined'}
                icon={platform}
                iconSize={24}
                label={t(`connect.${platform}`)}
              />
            ))}
            <AppText variant="small" color="muted" align="center">
              {t('promise')}
            </AppText>
          </Column>
        )}
      </QueryState>
      {leaving && (
        <DisconnectDialog account={leaving} onClose={() => setLeaving(null)} />
      )}
    </Screen>
  );
};
