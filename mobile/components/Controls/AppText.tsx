import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {type ColorName, TYPE, useColors} from '../../styles/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  bold?: boolean;
  /** `auto` follows the text's own direction: for comments and messages. */
  align?: 'left' | 'center' | 'right' | 'auto';
}

export const AppText = ({
  variant = 'body',
  color = 'text',
  bold = false,
  align = 'left',
  style,
  ...props
}: AppTextProps): ReactElement => (
  <Text
    {...props}
    style={[
      styles[variant],
      styles[align],
      {color: useColors()[color]},
      bold && styles.bold,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  ...TYPE,
  left: {textAlign: 'left'},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
  auto: {textAlign: 'auto'},
  bold: {fontWeight: '600'},
});
