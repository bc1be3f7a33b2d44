// A discount by percent or amount, taken before VAT. The amount can be worked out from a total.
import Percent from 'lucide-react-native/icons/badge-percent';
import {useState} from 'react';
import {
  ActionButton,
  Card,
  Fields,
  ListRow,
  Sheet,
  useFields,
} from '~components/Common';
import {discountFields} from '~config/lineFields';
import {formatMoney, formatQuantity} from '~core/money';
import {baseOf} from '~core/records';
import {discountForTotal, documentOf} from '~core/sending';
import {useRecordIndex} from '~hooks/records/useRecordIndex';
import {useToday} from '~hooks/records/useToday';

const DiscountSheet = ({
  type,
  draft,
  linesTotal,
  currency,
  onChange,
  onClose,
}) => {
  const {discount} = draft;
  const [base] = useState(() => baseOf(draft));
  const document = documentOf(useRecordIndex(), type, draft, useToday());
  const form = useFields(discountFields({currency, linesTotal, document}), {
    values: discount && {kind: discount.kind, [discount.kind]: discount.value},
  });
  const keep = async next => (await onChange(next, base)) && onClose();
  return (
    <Sheet
      title="Discount"
      form={form}
      onClose={onClose}
      footer={
        <ActionButton
          label="Save discount"
          onPress={form.submit(({kind, ...typed}) =>
            keep(
              kind === 'total'
                ? discountForTotal(document, typed.total).discount
                : {kind, value: typed[kind]},
            ),
          )}
        />
      }>
      <Fields form={form} />
      {discount && (
        <ActionButton
          kind="danger"
          compact
          label="No discount"
          onPress={() => keep(null)}
        />
      )}
    </Sheet>
  );
};

export const DiscountRow = ({type, draft, margin, currency, onChange}) => {
  const {discount} = draft;
  const [isOpen, setOpen] = useState(false);
  const open = () => setOpen(true);
  const {discountAmount, linesTotal} = margin;
  return (
    <>
      {discount ? (
        <Card rows>
          <ListRow
            icon={Percent}
            title={
              discount.kind === 'percent'
                ? `${formatQuantity(discount.value)} % discount`
                : 'Discount'
            }
            value={`−${formatMoney(discountAmount, currency)}`}
            onPress={open}
          />
        </Card>
      ) : (
        <ActionButton
          kind="quiet"
          icon={Percent}
          label="Add a discount"
          onPress={open}
        />
      )}
      {isOpen && (
        <DiscountSheet
          {...{type, draft, linesTotal, currency, onChange}}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};
