import { AssignmentScreen } from '../../screens/support/AssignmentScreen';
import { CheckInReviewScreen } from '../../screens/support/CheckInReviewScreen';
import { CloseRequestScreen } from '../../screens/support/CloseRequestScreen';
import { DaysOffScreen } from '../../screens/support/DaysOffScreen';
import { MoveDayScreen } from '../../screens/support/MoveDayScreen';
import { OwnerOverviewScreen } from '../../screens/support/OwnerOverviewScreen';
import { QuoteEditorScreen } from '../../screens/support/QuoteEditorScreen';
import { SearchScreen } from '../../screens/support/SearchScreen';
import { StaffRequestScreen } from '../../screens/support/StaffRequestScreen';
import { StaffVisitScreen } from '../../screens/support/StaffVisitScreen';

export const supportScreens = {
  support: {
    StaffRequest: StaffRequestScreen,
    StaffVisit: StaffVisitScreen,
    QuoteEditor: QuoteEditorScreen,
    Assignment: AssignmentScreen,
    CheckInReview: CheckInReviewScreen,
    CloseRequest: CloseRequestScreen,
    MoveDay: MoveDayScreen,
    DaysOff: DaysOffScreen,
    Search: SearchScreen,
    OwnerOverview: OwnerOverviewScreen,
  },
};
