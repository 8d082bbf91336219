import { ProfessionalDetailScreen } from '../../screens/owner/professionals/ProfessionalDetailScreen';
import { ProfessionalsScreen } from '../../screens/owner/professionals/ProfessionalsScreen';
import {
  AccountDeletionConfirmationScreen,
  AccountDeletionScreen,
} from '../../screens/shared/account/AccountDeletionScreens';
import { DataExportScreen } from '../../screens/shared/account/DataExportScreen';
import {
  EmailChangeScreen,
  EmailConfirmationScreen,
} from '../../screens/shared/account/EmailScreens';
import { PasswordChangeScreen } from '../../screens/shared/account/PasswordChangeScreen';
import { BillingDetailsScreen, ProfileScreen } from '../../screens/shared/account/ProfileScreens';

export const vaultScreens = {
  shared: {
    Profile: ProfileScreen,
    EmailChange: EmailChangeScreen,
    EmailConfirmation: EmailConfirmationScreen,
    PasswordChange: PasswordChangeScreen,
    DataExport: DataExportScreen,
    AccountDeletion: AccountDeletionScreen,
    AccountDeletionConfirmation: AccountDeletionConfirmationScreen,
  },
  owner: {
    BillingDetails: BillingDetailsScreen,
    Professionals: ProfessionalsScreen,
    ProfessionalDetail: ProfessionalDetailScreen,
  },
};
