// What to buy for a job, in whole boxes and bags, to share with a merchant.
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share-2';
import Cart from 'lucide-react-native/icons/shopping-cart';
import {
  ActionButton,
  Card,
  Glyph,
  ListRow,
  MissingRecord,
  NothingYet,
  ScreenFrame,
  Section,
  Words,
} from '~components/Common';
import {formatCount} from '~core';
import {useJobFile} from '~hooks/useBooks';
import {useShoppingList} from '~hooks/useShoppingList';

const Item = ({item, ...row}) => (
  <ListRow
    title={item.name}
    subtitle={item.detail}
    value={formatCount(item.qty, item.unit)}
    {...row}
  />
);

const JobList = ({file}) => {
  const list = useShoppingList(file);
  const {quote, ours, theirs} = list;
  return (
    <ScreenFrame
      title="Shopping list"
      subtitle={file.job.title}
      footer={
        list.toBuy.length > 0 && (
          <ActionButton
            icon={Share}
            label="Share with a merchant"
            onPress={list.shareOrder}
          />
        )
      }>
      {ours.length + theirs.length === 0 && (
        <NothingYet
          icon={Cart}
          title="Nothing to buy yet"
          text="Price an area or put materials on the quote, and they are listed here."
        />
      )}
      {ours.length > 0 && (
        <Section title="To buy" note={quote.number ?? 'Draft quote'}>
          <Card rows>
            {ours.map(item => {
              const isInHand = list.isInHand(item);
              return (
                <Item
                  key={item.key}
                  item={item}
                  role="checkbox"
                  aria-checked={isInHand}
                  leading={
                    <Glyph
                      icon={isInHand ? CircleCheck : Circle}
                      tone={isInHand ? 'success' : 'muted'}
                    />
                  }
                  onPress={() => list.toggle(item)}
                />
              );
            })}
          </Card>
          <Words variant="small" tone="muted">
            Quantities follow today’s measurements. Tick what you already have,
            and it is left off the order.
          </Words>
        </Section>
      )}
      {theirs.length > 0 && (
        <Section
          title="Customer to buy"
          action={{label: 'Share', icon: Share, onPress: list.shareTheirs}}>
          <Card rows>
            {theirs.map(item => (
              <Item key={item.key} item={item} />
            ))}
          </Card>
        </Section>
      )}
    </ScreenFrame>
  );
};

export const ShoppingList = ({route}) => {
  const file = useJobFile(route.params.jobId);
  return file ? <JobList file={file} /> : <MissingRecord what="job" />;
};
