// The Money tab's three lists. A chip is a group of core's rows; those under
// `occasional` show only when they have something in them.
import Banknote from 'lucide-react-native/icons/banknote';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

export const moneyLists = {
  invoices: {
    label: 'Invoices',
    noun: 'invoice',
    icon: ReceiptText,
    none: 'An accepted quote becomes an invoice in one tap. A small job needs no quote.',
    chips: {
      to_check: 'To check',
      owed: 'Owed',
      overdue: 'Overdue',
      part_paid: 'Part paid',
      retained: 'Retention',
      paid: 'Paid',
      draft: 'Draft',
      in_credit: 'In credit',
      credit_notes: 'Credit notes',
      credited: 'Credited',
      replaced: 'Replaced',
    },
    occasional: [
      'to_check',
      'retained',
      'in_credit',
      'credit_notes',
      'credited',
      'replaced',
    ],
  },
  quotes: {
    label: 'Quotes',
    noun: 'quote',
    icon: FileText,
    none: 'Open a job to measure it and build its quote.',
    chips: {
      waiting: 'Awaiting reply',
      accepted: 'Accepted',
      draft: 'Draft',
      declined: 'Declined',
      expired: 'Expired',
      withdrawn: 'Withdrawn',
      replaced: 'Replaced',
    },
    occasional: ['withdrawn', 'replaced'],
  },
  payments: {
    label: 'Payments',
    noun: 'payment',
    icon: Banknote,
    none: 'Record a payment on its invoice, and it is listed here.',
    chips: {month: 'This month'},
    occasional: [],
  },
};
