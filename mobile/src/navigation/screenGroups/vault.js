import { ProfessionalDetailScreen } from '../../screens/owner/professionals/ProfessionalDetailScreen';
import { ProfessionalsScreen } from '../../screens/owner/professionals/ProfessionalsScreen';
import {
  DocumentEditScreen,
  DocumentUploadScreen,
} from '../../screens/owner/vault/DocumentScreens';
import { LogEntryFormScreen } from '../../screens/owner/vault/LogEntryFormScreen';
import { VaultScreen } from '../../screens/owner/vault/VaultScreen';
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
    Vault: VaultScreen,
    DocumentUpload: DocumentUploadScreen,
    DocumentEdit: DocumentEditScreen,
    LogEntryForm: LogEntryFormScreen,
    BillingDetails: BillingDetailsScreen,
    Professionals: ProfessionalsScreen,
    ProfessionalDetail: ProfessionalDetailScreen,
  },
};
