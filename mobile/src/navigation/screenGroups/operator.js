import { AuditLogScreen } from '../../screens/support/manage/AuditLogScreen';
import { CalloutFeeScreen } from '../../screens/support/manage/CalloutFeeScreen';
import { FixedPricesScreen } from '../../screens/support/manage/FixedPricesScreen';
import { PriceImportScreen } from '../../screens/support/manage/PriceImportScreen';
import { PriceItemFormScreen } from '../../screens/support/manage/PriceItemFormScreen';
import { PriceListScreen } from '../../screens/support/manage/PriceListScreen';
import { SettingsScreen } from '../../screens/support/manage/SettingsScreen';
import { TeamInvitationScreen } from '../../screens/support/manage/TeamInvitationScreen';
import { TeamMemberFormScreen } from '../../screens/support/manage/TeamMemberFormScreen';
import { TeamMemberScreen } from '../../screens/support/manage/TeamMemberScreen';
import { TeamScreen } from '../../screens/support/manage/TeamScreen';

export const operatorScreens = {
  support: {
    Team: TeamScreen,
    TeamInvitation: TeamInvitationScreen,
    TeamMember: TeamMemberScreen,
    TeamMemberForm: TeamMemberFormScreen,
    PriceList: PriceListScreen,
    PriceItemForm: PriceItemFormScreen,
    PriceImport: PriceImportScreen,
    FixedPrices: FixedPricesScreen,
    CalloutFee: CalloutFeeScreen,
    Settings: SettingsScreen,
    AuditLog: AuditLogScreen,
  },
};
