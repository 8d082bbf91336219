import { collectScreens } from './screenGroups';
import { StackNavigator } from './StackNavigator';
import { ACCOUNT_TAB, CHATS_TAB, TabNavigator } from './TabNavigator';
import { usePositionSharingSync } from '../components/cards/PositionSharing';
import { useVisitAccessSync } from '../queries/accessNotes';
import { useActiveJobsQuery, useCrewJobSync } from '../queries/crewJobs';
import { usePrefetchVisitReports } from '../queries/visitReports';
import { JobsScreen } from '../screens/crew/JobsScreen';

const TABS = [{ name: 'Jobs', icon: 'briefcase', component: JobsScreen }, CHATS_TAB, ACCOUNT_TAB];
const SCREENS = { Tabs: () => <TabNavigator tabs={TABS} />, ...collectScreens('crew') };

export function CrewNavigator() {
  const activeVisits = useActiveJobsQuery().data;
  useCrewJobSync();
  usePositionSharingSync(activeVisits);
  usePrefetchVisitReports(activeVisits);
  useVisitAccessSync();
  return <StackNavigator screens={SCREENS} />;
}
