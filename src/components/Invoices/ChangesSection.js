// Extras and omissions agreed since the quote. They go on the final invoice.
import FileDiff from 'lucide-react-native/icons/file-diff';
import FileMinus from 'lucide-react-native/icons/file-minus';
import Plus from 'lucide-react-native/icons/plus';
import Share2 from 'lucide-react-native/icons/share-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import {Card, ListRow, MenuSheet, Section} from '~components/Common';
import {useConfirm} from '~context/ConfirmContext';
import {
  agreedWorkOf,
  agreementInWords,
  excessOn,
  formatMoney,
  priceChangesOn,
  takingBackInWords,
  undoEdit,
} from '~core';
import {useBusiness} from '~hooks/useBooks';
import {useEdits} from '~hooks/useEdits';
import {useInvoiceActions} from '~hooks/useInvoiceActions';
import {useSharePaper} from '~hooks/useSharePaper';
import {ChangeSheet} from './ChangeSheet';

export const ChangeRow = ({change, currency, onPress}) => (
  <ListRow
    title={change.description}
    titleLines={0}
    subtitle={
      change.invoice ? `On ${change.invoice.number}` : agreementInWords(change)
    }
    value={`${change.amount > 0 ? '+' : ''}${formatMoney(change.amount, currency)}`}
    onPress={onPress}
  />
);

const ChangeMenu = ({file, change, currency, onClose}) => {
  const confirm = useConfirm();
  const {commit} = useEdits();
  const sharePaper = useSharePaper();
  const {creditExcess} = useInvoiceActions();
  const takeBack = async () =>
    (await confirm({
      title: 'Take this change back?',
      message: takingBackInWords(change),
      confirmLabel: 'Take back',
      danger: true,
    })) && commit([undoEdit(change)]);
  return (
    <MenuSheet
      title={`${change.amount < 0 ? 'Omission' : 'Extra'} of ${formatMoney(Math.abs(change.amount), currency)}`}
      onClose={onClose}
      items={[
        excessOn(file, change.id).subtotal > 0 && {
          label: 'Credit it',
          subtitle: 'It was agreed after the invoice went',
          icon: FileMinus,
          onPress: () => creditExcess(file, change.id),
        },
        {
          label: 'Share with the customer',
          icon: Share2,
          onPress: () => sharePaper('variation', change.id),
        },
        {label: 'Take it back', icon: Undo2, danger: true, onPress: takeBack},
      ]}
    />
  );
};

export const ChangesSection = ({file}) => {
  const business = useBusiness();
  const {openInvoice} = useInvoiceActions();
  const [open, setOpen] = useState(null);
  const agreed = agreedWorkOf(file);
  const changes = priceChangesOn(file);
  if (!agreed && changes.length === 0) {
    return null;
  }
  const {currency} = agreed ?? business;
  const onPress = () => setOpen('new');
  const onClose = () => setOpen(null);
  return (
    <Section
      title="Agreed changes"
      action={
        changes.length > 0 && {label: 'Add a change', icon: Plus, onPress}
      }>
      <Card rows>
        {changes.length === 0 && (
          <ListRow
            icon={FileDiff}
            title="Add a change"
            subtitle="An extra or an omission, agreed on site"
            onPress={onPress}
          />
        )}
        {changes.map(change => (
          <ChangeRow
            key={change.id}
            {...{change, currency}}
            onPress={() =>
              change.invoice ? openInvoice(change.invoice.id) : setOpen(change)
            }
          />
        ))}
      </Card>
      {open === 'new' && <ChangeSheet {...{file, currency, onClose}} />}
      {open?.id && <ChangeMenu change={open} {...{file, currency, onClose}} />}
    </Section>
  );
};
