import type {OutgoingMessage} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE, useColors} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';

interface PreviewBubbleProps {
  text: string;
  button?: OutgoingMessage['button'];
  fromCommenter?: boolean;
}

export const PreviewBubble = ({
  text,
  button,
  fromCommenter = false,
}: PreviewBubbleProps): ReactElement => {
  const {t} = useTranslation('editor');
  const colors = useColors();
  const rule = {borderColor: colors.rule};
  const side = fromCommenter
    ? [
        styles.sent,
        {backgroundColor: colors.chosen, borderColor: colors.chosen},
      ]
    : [rule, {backgroundColor: colors.card}];
  return (
    <View style={[styles.bubble, side]}>
      <AppText align="auto" color={text ? 'text' : 'muted'} style={styles.part}>
        {text || t('preview.empty')}
      </AppText>
      {button && (
        <View style={[styles.part, styles.button, rule]}>
          <AppText bold color="link" align="center">
            {button.label}
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // Rounder than the app's own shapes, since it pictures another app's chat.
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '90%',
    borderWidth: 1,
    borderRadius: 18,
  },
  sent: {alignSelf: 'flex-end'},
  part: {paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm},
  button: {borderTopWidth: 1},
});
