import {useNavigation} from '@react-navigation/native';
import {displayHandle, type ReplyEvent} from '@replywren/contract';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE, useColors} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {StatusTag} from './StatusTag';
import {Touchable} from './Touchable';

interface EventRowProps {
  event: ReplyEvent;
  /** Such as "2 min ago" or "3 days left". */
  time: string;
}

/** Three single lines, so that a change of status never changes its height. */
export const EventRow = memo(({event, time}: EventRowProps): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const reason = event.failureCode && t(`failures.${event.failureCode}`);
  return (
    <Touchable
      onPress={() => navigation.navigate('Reply', {eventId: event.id})}
      style={[styles.row, {borderColor: colors.rule}]}>
      <View style={styles.line}>
        <Icon name={event.platform} size={20} color="textSecondary" />
        <AppText bold numberOfLines={1} style={styles.fill}>
          {displayHandle(event.platform, event.commenterHandle) || t('someone')}
        </AppText>
        <AppText variant="small" color="muted">
          {time}
        </AppText>
      </View>
      <AppText color="textSecondary" numberOfLines={1}>
        {event.commentText}
      </AppText>
      <View style={styles.line}>
        <StatusTag status={event.status} />
        <AppText
          variant="small"
          color="muted"
          numberOfLines={1}
          style={styles.fill}>
          {reason && (
            <>
              <AppText variant="small">{reason}</AppText>
              {' · '}
            </>
          )}
          {event.automationName}
        </AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
  fill: {flex: 1},
});
