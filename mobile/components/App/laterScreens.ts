// Everything that the first screen can do without. Reach it through `deferred`.
export {GestureHandlerRootView} from 'react-native-gesture-handler';
export {EditorModal} from '../Modals/Editor/EditorModal';
export {InsightsModal} from '../Modals/Insights/InsightsModal';
export {PlanModal} from '../Modals/Plan/PlanModal';
export {RecentCommentsModal} from '../Modals/RecentComments/RecentCommentsModal';
export {ReplyModal} from '../Modals/Reply/ReplyModal';
export {WaitingListModal} from '../Modals/WaitingList/WaitingListModal';
export {AccountsScreen} from './Accounts/AccountsScreen';
export {ActivityScreen} from './Activity/ActivityScreen';
export {DeviceSync} from './DeviceSync';
export {SettingsScreen} from './Settings/SettingsScreen';
export {CodeScreen} from './SignIn/CodeScreen';
export {WelcomeScreen} from './SignIn/WelcomeScreen';
