import { BillingScreen } from '../../screens/owner/billing/BillingScreen';
import { MandateFormScreen } from '../../screens/owner/billing/MandateFormScreen';
import { OwnerInvoiceScreen } from '../../screens/owner/billing/OwnerInvoiceScreen';
import { PayInvoiceScreen } from '../../screens/owner/billing/PayInvoiceScreen';
import {
  BankImportScreen,
  BankImportsScreen,
} from '../../screens/support/billing/BankImportScreens';
import { CreditNoteFormScreen } from '../../screens/support/billing/CreditNoteFormScreen';
import { SepaBatchScreen } from '../../screens/support/billing/SepaBatchScreen';
import { SepaDebitsScreen } from '../../screens/support/billing/SepaDebitsScreen';
import { SupportBillingScreen } from '../../screens/support/billing/SupportBillingScreen';
import { SupportInvoiceScreen } from '../../screens/support/billing/SupportInvoiceScreen';

export const billingScreens = {
  owner: {
    Billing: BillingScreen,
    InvoiceDetail: OwnerInvoiceScreen,
    PayInvoice: PayInvoiceScreen,
    MandateForm: MandateFormScreen,
  },
  support: {
    SupportBilling: SupportBillingScreen,
    InvoiceDetail: SupportInvoiceScreen,
    CreditNoteForm: CreditNoteFormScreen,
    SepaDebits: SepaDebitsScreen,
    SepaBatch: SepaBatchScreen,
    BankImports: BankImportsScreen,
    BankImport: BankImportScreen,
  },
};
