import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useErrorText} from '../../lib/Hooks/useErrorText';
import {SPACE} from '../../styles/theme';
import {Banner} from './Banner';

export interface RetryRowProps {
  error: unknown;
  onRetry: () => void;
  /** For a place that has its own padding, such as a `Column`. */
  flush?: boolean;
}

export const RetryRow = ({
  error,
  onRetry,
  flush = false,
}: RetryRowProps): ReactElement => {
  const {t} = useTranslation();
  const errorText = useErrorText();
  return (
    <View style={!flush && styles.row}>
      <Banner
        tint="danger"
        text={errorText(error)}
        action={{label: t('retry'), onPress: onRetry}}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {padding: SPACE.md, paddingBottom: SPACE.xs},
});
