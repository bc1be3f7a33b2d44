// Chooses among the listed products that it `accepts`. The owner can add
// one of the kind that `adds` names without leaving the screen.
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {ChoiceField} from '~components/Common';
import {productOfMaterial, productOfRate, productSummary} from '~core/tiling';
import {useAccount} from '~hooks/account/useAccount';
import {useProducts} from '~hooks/pricing/useProducts';
import {useBusiness} from '~hooks/records/useRecordIndex';
import {MaterialSheet} from './MaterialSheet';
import {RateSheet} from './RateSheet';

const NONE = 'none';

const NOUNS = {labour: 'labour rate', other: 'material'};

export const ProductField = ({
  accepts,
  value,
  onChange,
  adds,
  none,
  extra,
  ...field
}) => {
  const {currency} = useBusiness();
  const {isOwner} = useAccount();
  const products = useProducts().filter(accepts);
  const [isAdding, setAdding] = useState(false);
  const isListed = products.some(product => product.id === value?.id);
  const offered = value && !isListed ? [value, ...products] : products;
  const options = [
    none && value && {value: NONE, label: none},
    ...offered.map(product => ({
      value: product.id,
      label: product.name,
      // A getter, so that it is formatted only when the list is open, and not at each keystroke.
      get subtitle() {
        return `${product.isExample ? 'Example · ' : ''}${productSummary(product, currency)}`;
      },
    })),
    extra && {value: extra.label, label: extra.label, subtitle: extra.subtitle},
  ].filter(Boolean);

  const choose = id =>
    id === extra?.label
      ? extra.onPress()
      : onChange(offered.find(product => product.id === id) ?? null);
  const [AddSheet, productOf] =
    adds === 'labour'
      ? [RateSheet, productOfRate]
      : [MaterialSheet, productOfMaterial];

  return (
    <>
      <ChoiceField
        {...field}
        hint={
          field.hint === undefined
            ? value && productSummary(value, currency)
            : field.hint
        }
        placeholder={field.placeholder ?? none}
        options={options}
        value={value?.id}
        onChange={choose}
        action={
          isOwner &&
          adds && {
            label: `New ${NOUNS[adds] ?? adds}`,
            icon: Plus,
            onPress: () => setAdding(true),
          }
        }
      />
      {isAdding && (
        <AddSheet
          kind={adds}
          onClose={() => setAdding(false)}
          onSaved={record => {
            const product = productOf(record);
            if (accepts(product)) {
              onChange(product);
            }
          }}
        />
      )}
    </>
  );
};
