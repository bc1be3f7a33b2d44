// The screens of invoicing and getting paid. The Money tab is among the tabs.
import {InvoiceEditor} from '~screens/invoices/InvoiceEditor';

export const invoiceScreens = {InvoiceEditor};
