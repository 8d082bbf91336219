import { collectScreens } from './screenGroups';
import { StackNavigator } from './StackNavigator';
import { ACCOUNT_TAB, CHATS_TAB, TabNavigator } from './TabNavigator';
import { useOwnerPrefetch } from '../queries/home';
import { HomeScreen } from '../screens/owner/HomeScreen';
import { PropertiesScreen } from '../screens/owner/PropertiesScreen';
import { RequestsScreen } from '../screens/owner/RequestsScreen';

const TABS = [
  { name: 'Home', icon: 'home', component: HomeScreen },
  { name: 'Properties', icon: 'business', component: PropertiesScreen },
  { name: 'Requests', icon: 'construct', component: RequestsScreen },
  CHATS_TAB,
  ACCOUNT_TAB,
];
const SCREENS = { Tabs: () => <TabNavigator tabs={TABS} />, ...collectScreens('owner') };

export function OwnerNavigator() {
  useOwnerPrefetch();
  return <StackNavigator screens={SCREENS} />;
}
