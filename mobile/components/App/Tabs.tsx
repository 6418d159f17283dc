import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useOutsideOpenings} from '../../lib/Hooks/useOutsideOpenings';
import type {IconName} from '../../styles/icons';
import {BAR_HEIGHT, TYPE, useColors} from '../../styles/theme';
import type {TabParams} from '../../types/navigation';
import {Icon} from '../Controls/Icon';
import {AutomationsScreen} from './Automations/AutomationsScreen';
import {deferred} from './deferred';

const ActivityScreen = deferred(later => later.ActivityScreen);
const AccountsScreen = deferred(later => later.AccountsScreen);
const SettingsScreen = deferred(later => later.SettingsScreen);
const GestureRoot = deferred(later => later.GestureHandlerRootView);
const DeviceSync = deferred(later => later.DeviceSync);

const Tab = createBottomTabNavigator<TabParams>();

const tab = (icon: IconName, title: string): BottomTabNavigationOptions => ({
  title,
  tabBarIcon: ({focused}) => (
    <Icon name={icon} color={focused ? 'primary' : 'edge'} />
  ),
});

const withGestures = ({children}: PropsWithChildren): ReactElement => (
  <GestureRoot>{children}</GestureRoot>
);

/** The standing frame of the signed-in app. */
export const Tabs = (): ReactElement => {
  const {t} = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useOutsideOpenings();
  return (
    <>
      <DeviceSync />
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: colors.muted,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: styles.label,
          tabBarAllowFontScaling: false,
          tabBarStyle: {height: BAR_HEIGHT + insets.bottom, paddingTop: 3},
        }}>
        <Tab.Screen
          name="Automations"
          component={AutomationsScreen}
          options={tab('bolt', t('tabs.automations'))}
        />
        <Tab.Screen
          name="Activity"
          component={ActivityScreen}
          options={tab('send', t('tabs.activity'))}
        />
        <Tab.Screen
          name="Accounts"
          component={AccountsScreen}
          layout={withGestures}
          options={tab('accounts', t('tabs.accounts'))}
        />
        <Tab.Screen
          name="Settings"
          component={SettingsScreen}
          options={tab('settings', t('tabs.settings'))}
        />
      </Tab.Navigator>
    </>
  );
};

const styles = StyleSheet.create({
  label: {...TYPE.caption, fontFamily: 'System', fontWeight: '500'},
});
