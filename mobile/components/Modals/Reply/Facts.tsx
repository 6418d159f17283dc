import {displayHandle, type ReplyEvent} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAccounts} from '../../../lib/Hooks/useAccounts';
import {SPACE, useColors} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';

interface FactProps {
  label: string;
  value: string | null | undefined;
}

const Fact = ({label, value}: FactProps): ReactElement | null => {
  const colors = useColors();
  return value ? (
    <View accessible style={[styles.fact, {borderColor: colors.rule}]}>
      <AppText variant="small" color="muted" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="small" selectable style={styles.text}>
        {value}
      </AppText>
    </View>
  ) : null;
};

interface FactsProps {
  event: ReplyEvent;
}

export const Facts = ({event}: FactsProps): ReactElement => {
  const {t} = useTranslation(['activity', 'common']);
  const account = useAccounts().data?.find(({id}) => id === event.accountId);
  const {code, subcode, traceId} = event.metaError ?? {};
  return (
    <View style={styles.facts}>
      <Fact label={t('filter.automation')} value={event.automationName} />
      <Fact
        label={t('reply.account')}
        value={account && displayHandle(account.platform, account.name)}
      />
      <Fact
        label={t('reply.word')}
        value={event.matchedWord || t('common:anyComment')}
      />
      <Fact
        label={t('reply.publicReply')}
        value={t(`reply.publicReplyStatus.${event.publicReplyStatus}`)}
      />
      <Fact
        label={t('reply.errorCode')}
        value={[code, subcode].filter(Boolean).join(' / ')}
      />
      <Fact label={t('reply.traceId')} value={traceId} />
    </View>
  );
};

const styles = StyleSheet.create({
  facts: {marginTop: SPACE.sm},
  // A value that does not fit beside its label goes under it.
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
  },
  text: {flexShrink: 1},
});
