// The Invoice Editor's less usual actions.
import {useNavigation} from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import Hammer from 'lucide-react-native/icons/hammer';
import Trash from 'lucide-react-native/icons/trash';
import {MenuSheet} from '~components/Common';
import {sharingItems} from '~components/Sending';
import {isCreditNote} from '~core/billing';
import {isSent} from '~core/records';
import {useInvoiceActions} from '~hooks/invoices/useInvoiceActions';

export const InvoiceMenu = ({invoice, status, flow, onAsk, ...sheet}) => {
  const navigation = useNavigation();
  const {deleteDraft} = useInvoiceActions();
  const items = [
    ...(isSent(invoice) ? sharingItems(flow) : []),
    // Money can still come in on an invoice that needs none.
    ['paid', 'credited', 'double'].includes(status) &&
      !isCreditNote(invoice) && {
        label: 'Record a payment',
        icon: Banknote,
        onPress: () => onAsk('payment'),
      },
    {
      label: 'Open the job',
      icon: Hammer,
      onPress: () => navigation.popTo('JobDetail', {jobId: invoice.jobId}),
    },
    !isSent(invoice) && {
      label: 'Delete draft',
      icon: Trash,
      danger: true,
      onPress: () => deleteDraft(invoice),
    },
  ];
  return <MenuSheet items={items} {...sheet} />;
};
