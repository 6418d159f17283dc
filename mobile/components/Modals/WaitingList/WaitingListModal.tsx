import type {ReplyEvent} from '@replywren/contract';
import {FlashList} from '@shopify/flash-list';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {rowsOf} from '../../../lib/Helpers/eventPages';
import {useFormats} from '../../../lib/Hooks/useLanguage';
import {useNow} from '../../../lib/Hooks/useNow';
import {useOnline} from '../../../lib/Hooks/useOnline';
import {usePullToRefresh} from '../../../lib/Hooks/usePullToRefresh';
import {
  useRelease,
  useWaitingCounts,
  useWaitingList,
} from '../../../lib/Hooks/useWaitingList';
import {SPACE} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';
import {Banner} from '../../Controls/Banner';
import {Button} from '../../Controls/Button';
import {EmptyState} from '../../Controls/EmptyState';
import {EventRow} from '../../Controls/EventRow';
import {ModalScreen} from '../../Controls/ModalScreen';
import {loadNextPage, NextPage} from '../../Controls/NextPage';
import {QueryState} from '../../Controls/QueryState';

export const WaitingListModal = (): ReactElement => {
  const {t} = useTranslation('activity');
  const formats = useFormats();
  const now = useNow();
  const query = useWaitingList();
  const online = useOnline();
  const {releasable} = useWaitingCounts();
  const release = useRelease();
  const pull = usePullToRefresh(() => query.refetch());
  const rows = query.data ? rowsOf(query.data) : [];

  const timeLeft = ({reachableUntil}: ReplyEvent): string =>
    t('waiting.timeLeft', {
      duration: formats.duration(differenceInMinutes(reachableUntil, now)),
    });

  const header = (
    <>
      <View style={styles.header}>
        {releasable === 0 && (
          <Banner tint="warning" text={t('waiting.blocked')} />
        )}
        <AppText variant="small" color="textSecondary">
          {t('waiting.explanation')}
        </AppText>
      </View>
      <Divider bold />
    </>
  );

  return (
    <ModalScreen
      title={t('waiting.title')}
      footer={
        rows.length > 0 &&
        releasable > 0 && (
          <Button
            icon="send"
            label={t('waiting.release', {count: releasable})}
            busy={release.isPending}
            disabled={!online}
            onPress={release.mutate}
          />
        )
      }>
      <QueryState query={query}>
        {() => (
          <FlashList
            {...pull}
            data={rows}
            keyExtractor={event => event.id}
            renderItem={({item}) => (
              <EventRow event={item} time={timeLeft(item)} />
            )}
            onEndReached={() => loadNextPage(query)}
            ListHeaderComponent={rows.length > 0 ? header : null}
            ListEmptyComponent={
              <EmptyState
                icon="check"
                title={t('waiting.empty.title')}
                text={t('waiting.empty.text')}
              />
            }
            ListFooterComponent={<NextPage query={query} />}
          />
        )}
      </QueryState>
    </ModalScreen>
  );
};

const styles = StyleSheet.create({
  header: {gap: SPACE.sm, padding: SPACE.md},
});
