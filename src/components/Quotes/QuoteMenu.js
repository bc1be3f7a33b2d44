// The Quote Editor's less usual actions.
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {MenuSheet} from '~components/Common';
import {sharingItems} from '~components/Sending';
import {decisionOn} from '~core/quotes';
import {isSent} from '~core/records';
import {useQuoteActions} from '~hooks/quotes/useQuoteActions';

export const QuoteMenu = ({
  jobRecords,
  quote,
  status,
  flow,
  onAsk,
  onCopy,
  ...sheet
}) => {
  const {withdraw, deleteDraft} = useQuoteActions();
  const decision = decisionOn(jobRecords, quote);
  const items = [
    ...(isSent(quote) ? sharingItems(flow) : []),
    (decision || status === 'replaced') && {
      label: decision ? 'Correct the answer' : 'Record an answer',
      icon: Pencil,
      onPress: () => onAsk(status === 'declined' ? 'declined' : 'accepted'),
    },
    {label: 'Copy to another job', icon: Copy, onPress: onCopy},
    ['sent', 'expired'].includes(status) && {
      label: 'Withdraw',
      icon: Ban,
      danger: true,
      onPress: () => withdraw(quote),
    },
    !isSent(quote) && {
      label: 'Delete draft',
      icon: Trash,
      danger: true,
      onPress: () => deleteDraft(quote),
    },
  ];
  return <MenuSheet items={items} {...sheet} />;
};
