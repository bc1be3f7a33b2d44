// Materials & Rates: the business's own prices. Members read them; the owner edits.
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {
  EmptyList,
  FilterChips,
  Notice,
  RecordList,
  ScreenFrame,
  SearchBox,
} from '~components/Common';
import {MaterialSheet} from '~components/Materials/MaterialSheet';
import {ProductRow} from '~components/Materials/ProductRow';
import {RateSheet} from '~components/Materials/RateSheet';
import {StarterOffer} from '~components/Materials/StarterOffer';
import {useAccount} from '~hooks/account/useAccount';
import {useBusiness, useRecords} from '~hooks/records/useRecordIndex';

import {useProducts} from '~hooks/pricing/useProducts';

const GROUPS = {
  material: {label: 'Materials', noun: 'material', Editor: MaterialSheet},
  labourRate: {label: 'Labour rates', noun: 'rate', Editor: RateSheet},
};

const typeOf = product =>
  product.kind === 'labour' ? 'labourRate' : 'material';

export const Materials = () => {
  const {isOwner} = useAccount();
  const {currency} = useBusiness();

  const products = useProducts();
  const [type, setType] = useState('material');
  const [query, setQuery] = useState('');
  const [editing, setEditing] = useState(null);
  const records = new Map(useRecords(type).map(record => [record.id, record]));

  const sought = query.trim().toLowerCase();
  const found = products.filter(({name}) =>
    name.toLowerCase().includes(sought),
  );
  const foundOf = wanted => found.filter(product => typeOf(product) === wanted);
  const {label, noun, Editor} = GROUPS[type];
  const add = isOwner && {
    icon: Plus,
    label: `Add ${noun}`,
    onPress: () => setEditing({}),
  };
  const shown = foundOf(type).map(product => ({
    id: product.id,
    product,
    record: records.get(product.id),
  }));

  const empty = sought ? (
    <EmptyList
      title="Nothing found"
      text={`No ${label.toLowerCase()} match that search.`}
    />
  ) : (
    <EmptyList
      icon={Package}
      title={`No ${label.toLowerCase()} yet`}
      text={
        isOwner
          ? 'Save a price once, and use it in every quote.'
          : 'The owner adds these. You can still type any line on a quote.'
      }
      action={add && {...add, kind: 'second', label: `Add your first ${noun}`}}
    />
  );
  const advice = isOwner ? (
    products.length === 0 && <StarterOffer />
  ) : (
    <Notice text="You can use these in quotes. Only the owner can change them." />
  );

  return (
    <ScreenFrame
      title="Materials & Rates"
      subtitle="Your own prices"
      scroll={false}
      action={add || undefined}
      inHeader={
        <SearchBox
          label="Search materials and rates"
          value={query}
          onChange={setQuery}
        />
      }>
      <FilterChips
        label="Show"
        value={type}
        onChange={setType}
        options={Object.entries(GROUPS).map(([value, group]) => ({
          value,
          label: group.label,
          count: foundOf(value).length,
        }))}
      />
      <RecordList
        underChips
        topWhen={`${type} ${sought}`}
        items={shown}
        header={advice || undefined}
        empty={empty}
        renderRow={({product, record}) => (
          <ProductRow
            {...{product, currency}}

            onPress={isOwner ? () => setEditing({record}) : undefined}
          />
        )}
      />
      {editing && (
        <Editor record={editing.record} onClose={() => setEditing(null)} />
      )}
    </ScreenFrame>
  );
};
