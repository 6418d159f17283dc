import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {SPACE, useColors} from '../../styles/theme';

export const Spinner = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={useColors().primary}
      aria-label={t('loading')}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({
  spinner: {padding: 2 * SPACE.lg},
});
