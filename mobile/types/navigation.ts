import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ConnectionError} from '@replywren/contract';

/** What a platform's login hands back: a ticket to redeem, or why there is none. */
export interface LoginReturn {
  ticket?: string;
  error?: ConnectionError;
}

export type TabParams = {
  Automations: undefined;
  Activity: undefined;
  Accounts: LoginReturn | undefined;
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
