import {useNavigation} from '@react-navigation/native';
import {type ConnectedAccount, displayHandle} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {quotaLevel} from '../../../lib/Helpers/quota';
import {useAccounts} from '../../../lib/Hooks/useAccounts';
import {useFormats} from '../../../lib/Hooks/useLanguage';
import {useMe} from '../../../lib/Hooks/useMe';
import {useOpenAccounts} from '../../../lib/Hooks/useOpenAccounts';
import {SPACE} from '../../../styles/theme';
import {BacklogBanner} from '../../Controls/BacklogBanner';
import {Banner} from '../../Controls/Banner';
import {WaitingBanner} from '../../Controls/WaitingBanner';

const QuotaBanner = (): ReactElement | null => {
  const {t} = useTranslation('automations');
  const navigation = useNavigation();
  const formats = useFormats();
  const me = useMe().data;
  if (!me) {
    return null;
  }
  const level = quotaLevel(me);
  const figures = {
    used: me.repliesUsed,
    limit: me.repliesLimit,
    date: formats.day(me.periodEnd),
  };
  return level === 'plenty' ? null : (
    <Banner
      tint={level === 'spent' ? 'danger' : 'warning'}
      title={t(`quota.${level}.title`, figures)}
      text={t(`quota.${level}.text`, figures)}
      action={{
        label: t('quota.action'),
        onPress: () => navigation.navigate('Plan'),
      }}
    />
  );
};

interface StoppedBannerProps {
  accounts: ConnectedAccount[];
}

const StoppedBanner = ({accounts}: StoppedBannerProps): ReactElement | null => {
  const {t} = useTranslation('automations');
  const openAccounts = useOpenAccounts();
  const stopped = accounts.filter(
    ({status, problem}) => status !== 'connected' || problem,
  );
  const [first] = stopped;
  return first ? (
    <Banner
      tint="danger"
      text={t('stopped.text', {
        count: stopped.length,
        name: displayHandle(first.platform, first.name),
      })}
      action={{label: t('stopped.action'), onPress: openAccounts}}
    />
  ) : null;
};

/** What needs the seller's attention, worst first. */
export const Notices = (): ReactElement => {
  const accounts = useAccounts().data ?? [];
  return (
    <View style={styles.notices}>
      {/* Puts a gap above the first banner, and none when there is no banner. */}
      <View />
      <StoppedBanner accounts={accounts} />
      <QuotaBanner />
      <WaitingBanner />
      {accounts.map(account => (
        <BacklogBanner key={account.id} account={account} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  notices: {gap: SPACE.md},
});
