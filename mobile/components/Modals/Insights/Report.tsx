import type {Insights} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormats} from '../../../lib/Hooks/useLanguage';
import {AppText} from '../../Controls/AppText';
import {EmptyState} from '../../Controls/EmptyState';
import {PostSummary} from '../PostPicker/PostSummary';
import {DailyChart} from './DailyChart';
import {Panel} from './Panel';
import {Ranking} from './Ranking';
import {Rate} from './Rate';

interface ReportProps {
  insights: Insights;
}

export const Report = ({insights}: ReportProps): ReactElement => {
  const {t} = useTranslation(['insights', 'common']);
  const formats = useFormats();
  const {sent, days, topPosts, topWords, failures, follows, clicks} = insights;

  if (sent + follows.prompted + clicks.total + failures.length === 0) {
    return (
      <EmptyState
        icon="chart"
        title={t('empty.title')}
        text={t('empty.text')}
      />
    );
  }
  return (
    <>
      <Panel title={t('sent')} figure={formats.number(sent)}>
        <DailyChart days={days} />
      </Panel>
      {follows.prompted > 0 && (
        <Rate
          title={t('follows.title')}
          share={follows.followed / follows.prompted}
          text={t('follows.text', {
            count: follows.prompted,
            followed: follows.followed,
          })}
        />
      )}
      {clicks.messages > 0 && (
        <Rate
          title={t('clicks.title')}
          share={clicks.opened / clicks.messages}
          text={[
            t('clicks.opened', {count: clicks.messages, opened: clicks.opened}),
            t('clicks.total', {count: clicks.total}),
          ].join(' ')}
        />
      )}
      <Ranking
        title={t('topPosts')}
        entries={topPosts.map(post => ({
          key: `${post.accountId} ${post.postId}`,
          label: (
            <PostSummary accountId={post.accountId} postId={post.postId} />
          ),
          count: post.sent,
        }))}
      />
      <Ranking
        title={t('topWords')}
        entries={topWords.map(top => ({
          key: top.word,
          label: <AppText>{top.word || t('common:anyComment')}</AppText>,
          count: top.sent,
        }))}
      />
      <Ranking
        title={t('failures')}
        color="edge"
        entries={failures.map(({failureCode, count}) => ({
          key: failureCode,
          label: <AppText>{t(`common:failures.${failureCode}`)}</AppText>,
          count,
        }))}
      />
      {clicks.messages === 0 && (
        <AppText variant="small" color="muted">
          {t('clicks.off')}
        </AppText>
      )}
    </>
  );
};
