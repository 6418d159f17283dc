import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useOutsideLinks} from '../../lib/Hooks/useAbout';
import {SPACE} from '../../styles/theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export const LegalLinks = (): ReactElement => {
  const {t} = useTranslation();
  const {openLegal} = useOutsideLinks();
  return (
    <View style={styles.links}>
      {(['terms', 'privacy'] as const).map(page => (
        <Touchable
          key={page}
          role="link"
          onPress={() => openLegal(page)}
          style={styles.link}>
          <AppText variant="small" color="link">
            {t(`legal.${page}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.lg,
  },
  link: {justifyContent: 'center'},
});
