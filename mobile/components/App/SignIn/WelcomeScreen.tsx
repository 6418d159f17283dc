import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {SPACE} from '../../../styles/theme';
import type {ScreenProps} from '../../../types/navigation';
import {AppText} from '../../Controls/AppText';
import {Column, columnStyles} from '../../Controls/Column';
import {LegalLinks} from '../../Controls/LegalLinks';
import {Logo} from '../../Controls/Logo';
import {ToastOutlet} from '../../Controls/Toast';
import {EmailForm} from './EmailForm';
import {SampleExchange} from './SampleExchange';

/** On a smaller screen the picture would push the explanation out of view. */
const ROOM_FOR_PICTURE = {width: 350, height: 630};

export const WelcomeScreen = ({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement => {
  const {t} = useTranslation('signIn');
  const {width, height, fontScale} = useWindowDimensions();
  const hasRoom =
    width >= ROOM_FOR_PICTURE.width &&
    height / fontScale >= ROOM_FOR_PICTURE.height;
  return (
    <SafeAreaView style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Column tabIndex={0} contentContainerStyle={styles.pitch}>
            <View style={styles.brand}>
              <Logo size={44} />
              <AppText variant="title" color="primary">
                Replywren
              </AppText>
            </View>
            {hasRoom && <SampleExchange />}
            <View style={styles.promise}>
              <AppText role="heading" variant="title">
                {t('headline')}
              </AppText>
              <AppText color="textSecondary">{t('explanation')}</AppText>
            </View>
          </Column>
          <ToastOutlet />
        </View>
        <View style={[columnStyles.content, styles.form]}>
          <EmailForm
            onCodeSent={email => navigation.navigate('Code', {email})}
          />
          <LegalLinks />
        </View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  pitch: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  brand: {flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
  promise: {gap: SPACE.sm},
  form: {gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs},
});
