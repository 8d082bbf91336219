import { CarriedKeysScreen } from '../../screens/crew/CarriedKeysScreen';
import { AccessNotesFormScreen } from '../../screens/owner/keys/AccessNotesFormScreen';
import { KeyHoldingDetailScreen } from '../../screens/owner/keys/KeyHoldingDetailScreen';
import { KeyHoldingFormScreen } from '../../screens/owner/keys/KeyHoldingFormScreen';
import { KeyHoldingsScreen } from '../../screens/owner/keys/KeyHoldingsScreen';
import { PropertyAccessScreen } from '../../screens/owner/keys/PropertyAccessScreen';
import { PlanFormScreen } from '../../screens/owner/plans/PlanFormScreen';
import { PlansScreen } from '../../screens/owner/plans/PlansScreen';
import { PlanDetailScreen } from '../../screens/shared/plans/PlanDetailScreen';
import { AccessLogScreen } from '../../screens/support/keys/AccessLogScreen';
import { KeySignOutScreen } from '../../screens/support/keys/KeySignOutScreen';
import { StaffKeyHoldingScreen } from '../../screens/support/keys/StaffKeyHoldingScreen';
import { StaffKeyHoldingsScreen } from '../../screens/support/keys/StaffKeyHoldingsScreen';

export const planScreens = {
  owner: {
    Plans: PlansScreen,
    PlanForm: PlanFormScreen,
    PlanDetail: PlanDetailScreen,
    KeyHoldings: KeyHoldingsScreen,
    KeyHoldingForm: KeyHoldingFormScreen,
    KeyHoldingDetail: KeyHoldingDetailScreen,
    PropertyAccess: PropertyAccessScreen,
    AccessNotesForm: AccessNotesFormScreen,
  },
  crew: { CarriedKeys: CarriedKeysScreen },
  support: {
    PlanDetail: PlanDetailScreen,
    StaffKeyHoldings: StaffKeyHoldingsScreen,
    StaffKeyHolding: StaffKeyHoldingScreen,
    KeySignOut: KeySignOutScreen,
    AccessLog: AccessLogScreen,
  },
};
