import { collectScreens } from './screenGroups';
import { StackNavigator } from './StackNavigator';
import { ACCOUNT_TAB, CHATS_TAB, TabNavigator } from './TabNavigator';
import { ManageScreen } from '../screens/support/ManageScreen';
import { QueueScreen } from '../screens/support/QueueScreen';
import { ScheduleScreen } from '../screens/support/ScheduleScreen';

const TABS = [
  { name: 'Queue', icon: 'file-tray-full', component: QueueScreen },
  { name: 'Schedule', icon: 'calendar', component: ScheduleScreen },
  CHATS_TAB,
  { name: 'Manage', icon: 'grid', component: ManageScreen },
  ACCOUNT_TAB,
];
const SCREENS = { Tabs: () => <TabNavigator tabs={TABS} />, ...collectScreens('support') };

export function SupportNavigator() {
  return <StackNavigator screens={SCREENS} />;
}
