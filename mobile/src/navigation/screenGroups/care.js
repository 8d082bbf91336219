import { ChecklistScreen } from '../../screens/crew/report/ChecklistScreen';
import { FindingFormScreen } from '../../screens/crew/report/FindingFormScreen';
import { ReadingFormScreen } from '../../screens/crew/report/ReadingFormScreen';
import { CareSettingScreen } from '../../screens/owner/homeCare/CareSettingScreen';
import { StayFormScreen, StaysScreen } from '../../screens/owner/homeCare/StayScreens';
import { VisitRecordScreen } from '../../screens/owner/homeCare/VisitRecordScreen';
import { HomeCareScreen } from '../../screens/owner/HomeCareScreen';
import { HomeCheckScreen } from '../../screens/owner/HomeCheckScreen';
import { LeakAlertScreen } from '../../screens/shared/LeakAlertScreen';
import { ReadingsScreen } from '../../screens/shared/ReadingsScreen';

const OWNER_AND_SUPPORT_SCREENS = { LeakAlert: LeakAlertScreen, Readings: ReadingsScreen };

export const careScreens = {
  owner: {
    ...OWNER_AND_SUPPORT_SCREENS,
    HomeCheck: HomeCheckScreen,
    HomeCare: HomeCareScreen,
    CareSetting: CareSettingScreen,
    Stays: StaysScreen,
    StayForm: StayFormScreen,
    VisitRecord: VisitRecordScreen,
  },
  crew: {
    Checklist: ChecklistScreen,
    ReadingForm: ReadingFormScreen,
    FindingForm: FindingFormScreen,
  },
  support: OWNER_AND_SUPPORT_SCREENS,
};
