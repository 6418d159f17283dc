import type {ReactElement} from 'react';
import {Trans, useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE, useColors} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';
import {Icon} from '../../Controls/Icon';

/** The product in one picture: a comment, and the message that answers it. */
export const SampleExchange = (): ReactElement => {
  const {t} = useTranslation('signIn');
  const colors = useColors();
  return (
    <View style={[styles.scene, {backgroundColor: colors.chosen}]}>
      <View
        style={[styles.bubble, styles.comment, {backgroundColor: colors.page}]}>
        <View style={styles.caption}>
          <Icon name="comments" size={12} color="muted" />
          <AppText variant="caption" color="muted">
            {t('sample.commentLabel')}
          </AppText>
        </View>
        <AppText>
          <Trans
            t={t}
            i18nKey="sample.comment"
            components={{word: <AppText bold color="link" />}}
          />
        </AppText>
      </View>
      <View
        style={[
          styles.bubble,
          styles.reply,
          {backgroundColor: colors.primary},
        ]}>
        <View style={styles.caption}>
          <Icon name="send" size={12} color="onPrimary" />
          <AppText variant="caption" color="onPrimary">
            {t('sample.replyLabel')}
          </AppText>
        </View>
        <AppText color="onPrimary">{t('sample.reply')}</AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  scene: {
    flexGrow: 1,
    maxHeight: 420,
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
  },
  bubble: {
    maxWidth: '85%',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: 2 * RADIUS.card,
  },
  comment: {alignSelf: 'flex-start', borderBottomLeftRadius: RADIUS.control},
  reply: {alignSelf: 'flex-end', borderBottomRightRadius: RADIUS.control},
  caption: {flexDirection: 'row', alignItems: 'center', gap: SPACE.xs},
});
