import {type ReactElement, useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet, useColorScheme, View} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {languageOf} from '../../lib/Helpers/language';
import {ServicesContext} from '../../lib/Hooks/useServices';
import {createI18n} from '../../locales';
import {DARK_THEME, LIGHT_THEME} from '../../styles/theme';
import type {AppServices} from '../../types/services';
import {ToastProvider} from '../Controls/Toast';
import {Navigator} from './Navigator';
import {SessionProvider} from './SessionProvider';

interface AppProps {
  services: AppServices;
}

/** Assembles the app from what an entry point hands in. */
export const App = ({services}: AppProps): ReactElement => {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const language = languageOf(services.locale);
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <View style={[styles.root, {backgroundColor: theme.colors.page}]}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>
          <ToastProvider>
            <SessionProvider>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <PaperProvider theme={theme}>
                  <Navigator />
                </PaperProvider>
              </SafeAreaProvider>
            </SessionProvider>
          </ToastProvider>
        </I18nextProvider>
      </ServicesContext>
    </View>
  );
};

const styles = StyleSheet.create({
  root: {flex: 1},
});
