import {type ConnectedAccount, displayHandle} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {
  useResumeAutomations,
  useSetTextOnly,
} from '../../../lib/Hooks/useAccounts';
import {useOnline} from '../../../lib/Hooks/useOnline';
import {SPACE} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';
import {Avatar} from '../../Controls/Avatar';
import {BacklogBanner} from '../../Controls/BacklogBanner';
import {Banner} from '../../Controls/Banner';
import {Button, type ButtonProps} from '../../Controls/Button';
import {Card} from '../../Controls/Card';
import {Icon} from '../../Controls/Icon';
import {IconButton} from '../../Controls/IconButton';
import {SwitchRow} from '../../Controls/SwitchRow';
import {Tag} from '../../Controls/Tag';
import {SwipeRow} from './SwipeRow';

interface AccountProps {
  account: ConnectedAccount;
}

const ResumeOffer = ({account}: AccountProps): ReactElement => {
  const {t} = useTranslation('accounts');
  const online = useOnline();
  const resume = useResumeAutomations();
  const count = account.resumableAutomations;
  return (
    <Banner
      tint="info"
      icon="bolt"
      text={t('resume.text', {count})}
      action={{
        label: t('resume.action', {count}),
        busy: resume.isPending,
        disabled: !online,
        onPress: () => resume.mutate(account.id),
      }}
    />
  );
};

/** Appears once Instagram has forced it on, and stays so that a slip can be undone. */
const TextOnlySwitch = ({account}: AccountProps): ReactElement | null => {
  const {t} = useTranslation('accounts');
  const online = useOnline();
  const setTextOnly = useSetTextOnly(account.id);
  return account.textOnly || !setTextOnly.isIdle ? (
    <>
      <Divider bold />
      <SwitchRow
        label={t('textOnly.label')}
        hint={t('textOnly.hint')}
        value={setTextOnly.isPending ? setTextOnly.variables : account.textOnly}
        onChange={value => setTextOnly.mutate(value)}
        disabled={!online}
      />
    </>
  ) : null;
};

interface AccountCardProps extends AccountProps {
  reconnect: Omit<ButtonProps, 'label'>;
  onDisconnect: () => void;
}

export const AccountCard = ({
  account,
  reconnect,
  onDisconnect,
}: AccountCardProps): ReactElement => {
  const {t} = useTranslation(['accounts', 'activity', 'common']);
  const online = useOnline();
  const name = displayHandle(account.platform, account.name);
  const connected = account.status === 'connected';
  return (
    <SwipeRow
      label={t('disconnect.action')}
      enabled={online}
      onSwipe={onDisconnect}>
      <Card>
        <View style={styles.identity}>
          <Avatar account={account} />
          <View style={styles.texts}>
            <AppText variant="row" numberOfLines={2}>
              {name}
            </AppText>
            <View style={styles.status}>
              <View
                accessible
                role="img"
                aria-label={t(`common:platforms.${account.platform}`)}>
                <Icon name={account.platform} size={20} color="textSecondary" />
              </View>
              <Tag
                tint={connected ? 'success' : 'danger'}
                label={t(`status.${account.status}`)}
              />
            </View>
          </View>
          <IconButton
            icon="unlink"
            color="muted"
            label={t('disconnect.label', {name})}
            disabled={!online}
            onPress={onDisconnect}
          />
        </View>
        {!connected && (
          <>
            <AppText variant="small" color="textSecondary">
              {t('reconnect.text')}
            </AppText>
            <Button
              {...reconnect}
              label={t('reconnect.action')}
              accessibilityLabel={t('reconnect.label', {name})}
            />
          </>
        )}
        {account.problem && (
          <Banner
            tint="danger"
            title={t(`common:failures.${account.problem}`)}
            text={t(`activity:advice.${account.problem}`)}
          />
        )}
        {connected && account.resumableAutomations > 0 && (
          <ResumeOffer account={account} />
        )}
        <BacklogBanner account={account} />
        <TextOnlySwitch account={account} />
      </Card>
    </SwipeRow>
  );
};

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginRight: -SPACE.sm,
  },
  texts: {flex: 1, gap: SPACE.xs},
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs,
  },
});
