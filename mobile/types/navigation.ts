import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabParams = {
  Automations: undefined;
  Activity: undefined;
  Accounts: undefined;
  Settings: undefined;
};

export type RootParams = {
  Welcome: undefined;
  Code: {email: string};
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Editor: {automationId?: string; duplicateOf?: string};
  RecentComments: {automationId: string};
  Insights: {automationId?: string};
  Reply: {eventId: string};
  WaitingList: undefined;
  Plan: undefined;
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
