import {displayHandle, type ReplyEvent} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useEvent} from '../../../lib/Hooks/useEvent';
import {useFormats} from '../../../lib/Hooks/useLanguage';
import {RADIUS, SPACE, useColors} from '../../../styles/theme';
import type {ScreenProps} from '../../../types/navigation';
import {AppText} from '../../Controls/AppText';
import {Column} from '../../Controls/Column';
import {Icon} from '../../Controls/Icon';
import {ModalScreen} from '../../Controls/ModalScreen';
import {QueryState} from '../../Controls/QueryState';
import {StatusTag} from '../../Controls/StatusTag';
import {Advice} from './Advice';
import {Facts} from './Facts';

interface QuoteProps {
  label: string;
  time: string | null;
  text: string;
  ours?: boolean;
}

const Quote = ({label, time, text, ours = false}: QuoteProps): ReactElement => {
  const formats = useFormats();
  const colors = useColors();
  return (
    <View style={[styles.quote, ours ? styles.ours : styles.theirs]}>
      <AppText variant="caption" color="muted">
        {time ? `${label} · ${formats.dateTime(time)}` : label}
      </AppText>
      <View
        style={[
          styles.bubble,
          {backgroundColor: ours ? colors.chosen : colors.row},
        ]}>
        <AppText selectable align="auto">
          {text}
        </AppText>
      </View>
    </View>
  );
};

interface ReplyProps {
  event: ReplyEvent;
}

const Reply = ({event}: ReplyProps): ReactElement => {
  const {t} = useTranslation(['activity', 'common']);
  return (
    <Column tabIndex={0}>
      <View style={[styles.line, styles.heading]}>
        <View style={[styles.line, styles.shrinks]}>
          <Icon name={event.platform} size={20} color="textSecondary" />
          <AppText variant="row" selectable style={styles.shrinks}>
            {displayHandle(event.platform, event.commenterHandle) ||
              t('common:someone')}
          </AppText>
        </View>
        <StatusTag status={event.status} />
      </View>
      <Advice event={event} />
      <Quote
        label={t('reply.comment')}
        time={event.createdAt}
        text={event.commentText}
      />
      {event.messageSent !== '' && (
        <Quote
          ours
          label={t(event.status === 'sent' ? 'reply.message' : 'reply.prompt')}
          time={event.sentAt}
          text={event.messageSent}
        />
      )}
      <Facts event={event} />
    </Column>
  );
};

export const ReplyModal = ({route}: ScreenProps<'Reply'>): ReactElement => {
  const {t} = useTranslation('activity');
  const query = useEvent(route.params.eventId);
  return (
    <ModalScreen title={t('reply.title')}>
      <QueryState query={query}>{event => <Reply event={event} />}</QueryState>
    </ModalScreen>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
  heading: {flexWrap: 'wrap', justifyContent: 'space-between'},
  shrinks: {flexShrink: 1},
  quote: {gap: SPACE.xs},
  theirs: {alignItems: 'flex-start'},
  ours: {alignItems: 'flex-end'},
  bubble: {
    maxWidth: '90%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: 2 * RADIUS.card,
  },
});
