import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useErrorText} from '../../lib/Hooks/useErrorText';
import {SPACE} from '../../styles/theme';
import {Banner} from './Banner';

interface RetryRowProps {
  error: unknown;
  onRetry: () => void;
}

export const RetryRow = ({error, onRetry}: RetryRowProps): ReactElement => {
  const {t} = useTranslation();
  const errorText = useErrorText();
  return (
    <View style={styles.row}>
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
