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
  priceVariationsOn,
  takingBackInWords,
} from '~core/billing';
import {formatMoney} from '~core/money';
import {undoEdit} from '~core/records';
import {useInvoiceActions} from '~hooks/invoices/useInvoiceActions';
import {useEdits} from '~hooks/records/useEdits';
import {useBusiness} from '~hooks/records/useRecordIndex';
import {useSharePrintable} from '~hooks/sending/useSharePrintable';
import {VariationSheet} from './VariationSheet';

export const VariationRow = ({variation, currency, onPress}) => (
  <ListRow
    title={variation.description}
    titleLines={0}
    subtitle={
      variation.invoice
        ? `On ${variation.invoice.number}`
        : agreementInWords(variation)
    }
    value={`${variation.amount > 0 ? '+' : ''}${formatMoney(variation.amount, currency)}`}
    onPress={onPress}
  />
);

const VariationMenu = ({jobRecords, variation, currency, onClose}) => {
  const confirm = useConfirm();
  const {commit} = useEdits();
  const sharePrintable = useSharePrintable();
  const {creditExcess} = useInvoiceActions();
  const takeBack = async () =>
    (await confirm({
      title: 'Take this change back?',
      message: takingBackInWords(variation),
      confirmLabel: 'Take back',
      danger: true,
    })) && commit([undoEdit(variation)]);
  return (
    <MenuSheet
      title={`${variation.amount < 0 ? 'Omission' : 'Extra'} of ${formatMoney(Math.abs(variation.amount), currency)}`}
      onClose={onClose}
      items={[
        excessOn(jobRecords, variation.id).subtotal > 0 && {
          label: 'Credit it',
          subtitle: 'It was agreed after the invoice went',
          icon: FileMinus,
          onPress: () => creditExcess(jobRecords, variation.id),
        },
        {
          label: 'Share with the customer',
          icon: Share2,
          onPress: () => sharePrintable('variation', variation.id),
        },
        {label: 'Take it back', icon: Undo2, danger: true, onPress: takeBack},
      ]}
    />
  );
};

export const VariationsSection = ({jobRecords}) => {
  const business = useBusiness();
  const {openInvoice} = useInvoiceActions();
  const [open, setOpen] = useState(null);
  const agreed = agreedWorkOf(jobRecords);
  const variations = priceVariationsOn(jobRecords);
  if (!agreed && variations.length === 0) {
    return null;
  }
  const {currency} = agreed ?? business;
  const onPress = () => setOpen('new');
  const onClose = () => setOpen(null);
  return (
    <Section
      title="Agreed changes"
      action={
        variations.length > 0 && {label: 'Add a change', icon: Plus, onPress}
      }>
      <Card rows>
        {variations.length === 0 && (
          <ListRow
            icon={FileDiff}
            title="Add a change"
            subtitle="An extra or an omission, agreed on site"
            onPress={onPress}
          />
        )}
        {variations.map(variation => (
          <VariationRow
            key={variation.id}
            {...{variation, currency}}
            onPress={() =>
              variation.invoice
                ? openInvoice(variation.invoice.id)
                : setOpen(variation)
            }
          />
        ))}
      </Card>
      {open === 'new' && (
        <VariationSheet {...{jobRecords, currency, onClose}} />
      )}
      {open?.id && (
        <VariationMenu variation={open} {...{jobRecords, currency, onClose}} />
      )}
    </Section>
  );
};
