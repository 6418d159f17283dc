import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE, useColors} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';

interface PreviewCommentProps {
  author: string;
  text: string;
  isReply?: boolean;
}

export const PreviewComment = ({
  author,
  text,
  isReply = false,
}: PreviewCommentProps): ReactElement => (
  <View style={[isReply && styles.reply, {borderColor: useColors().rule}]}>
    <AppText variant="small" bold numberOfLines={1}>
      {author}
    </AppText>
    <AppText variant="small">{text}</AppText>
  </View>
);

const styles = StyleSheet.create({
  reply: {marginLeft: SPACE.xs, paddingLeft: SPACE.sm, borderLeftWidth: 2},
});
