import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useIsFocused,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useIsRestoring} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {AudienceContext, useLiveUpdates} from '../../lib/Hooks/useLiveUpdates';
import {useServices} from '../../lib/Hooks/useServices';
import {useSession} from '../../lib/Hooks/useSession';
import type {AppTheme} from '../../styles/theme';
import type {RootParams} from '../../types/navigation';
import {deferred} from './deferred';
import {Tabs} from './Tabs';

const WelcomeScreen = deferred(later => later.WelcomeScreen);
const CodeScreen = deferred(later => later.CodeScreen);
const EditorModal = deferred(later => later.EditorModal);
const RecentCommentsModal = deferred(later => later.RecentCommentsModal);
const InsightsModal = deferred(later => later.InsightsModal);
const ReplyModal = deferred(later => later.ReplyModal);
const WaitingListModal = deferred(later => later.WaitingListModal);
const PlanModal = deferred(later => later.PlanModal);

const Stack = createNativeStackNavigator<RootParams>();

const navigationTheme = ({dark, colors}: AppTheme): Theme => ({
  ...DefaultTheme,
  dark,
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.bar,
    text: colors.text,
    border: colors.barEdge,
    notification: colors.danger,
  },
});

interface LayerProps {
  children: ReactNode;
}

/** Keeps a screen reader out of the screens that lie under a modal. */
const Layer = ({children}: LayerProps): ReactElement => (
  <View aria-hidden={!useIsFocused()} style={styles.layer}>
    {children}
  </View>
);

const inLayer = ({children}: LayerProps): ReactElement => (
  <Layer>{children}</Layer>
);

export const Navigator = (): ReactElement | null => {
  const theme = useTheme<AppTheme>();
  const {modalPresentation} = useServices();
  const {token} = useSession();
  const audience = useLiveUpdates();

  // The offline copy takes a moment to read, and a spinner would only flash.
  if (useIsRestoring()) {
    return null;
  }
  return (
    <AudienceContext value={audience}>
      <NavigationContainer
        theme={navigationTheme(theme)}
        documentTitle={{enabled: false}}>
        <Stack.Navigator
          screenOptions={{headerShown: false}}
          screenLayout={inLayer}>
          {token === null ? (
            <>
              <Stack.Screen name="Welcome" component={WelcomeScreen} />
              <Stack.Screen name="Code" component={CodeScreen} />
            </>
          ) : (
            <>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Group
                screenOptions={{
                  presentation: modalPresentation,
                  animation: 'slide_from_bottom',
                }}>
                <Stack.Screen name="Editor" component={EditorModal} />
                <Stack.Screen
                  name="RecentComments"
                  component={RecentCommentsModal}
                />
                <Stack.Screen name="Insights" component={InsightsModal} />
                <Stack.Screen name="Reply" component={ReplyModal} />
                <Stack.Screen name="WaitingList" component={WaitingListModal} />
                <Stack.Screen name="Plan" component={PlanModal} />
              </Stack.Group>
            </>
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </AudienceContext>
  );
};

const styles = StyleSheet.create({
  layer: {flex: 1},
});
