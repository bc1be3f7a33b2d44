// What to buy for a job, in whole boxes and bags, to share with a merchant.
import Share from 'lucide-react-native/icons/share-2';
import Cart from 'lucide-react-native/icons/shopping-cart';
import {
  ActionButton,
  Card,
  EmptyList,
  ListRow,
  MissingRecord,
  ScreenFrame,
  Section,
  ThemedText,
  TickRow,
} from '~components/Common';
import {RemeasureNotice} from '~components/Lines';
import {formatCount, formatQuantity} from '~core/money';
import {remeasuredIn} from '~core/pricing';
import {useShoppingList} from '~hooks/pricing/useShoppingList';
import {useJobRecords} from '~hooks/records/useRecordIndex';
import {countOf} from '~utils/countOf';

const sourcesOf = ({quote, changes}) =>
  [
    quote && (quote.number ?? 'Draft quote'),
    changes.length > 0 && countOf(changes.length, 'change'),
  ]
    .filter(Boolean)
    .join(' and ');

const ItemToTick = ({item, onPress}) => {
  const {detail, note, qty, needed, inHand, unit} = item;
  const isTicked = qty === 0;
  const isShort = !isTicked && inHand > 0;
  const had = `${formatCount(needed, unit)} in all, and you have ${formatQuantity(inHand)}`;
  return (
    <TickRow
      isTicked={isTicked}
      title={item.name}
      subtitle={[detail, note, isShort && had].filter(Boolean).join('\n')}
      value={formatCount(isTicked ? needed : qty, unit)}
      onPress={onPress}
    />
  );
};

const JobList = ({jobRecords}) => {
  const list = useShoppingList(jobRecords);
  const {quote, ours, theirs} = list;
  return (
    <ScreenFrame
      title="Shopping list"
      subtitle={jobRecords.job.title}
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
        <EmptyList
          icon={Cart}
          title="Nothing to buy yet"
          text="Price an area or put materials on the quote, and they are listed here."
        />
      )}
      {quote && (
        <RemeasureNotice
          title={`Remeasured since ${quote.number ?? 'it was priced'}`}
          entries={remeasuredIn(jobRecords, quote).filter(
            ({line}) => line.category === 'material',
          )}
        />
      )}
      {ours.length > 0 && (
        <Section title="To buy" note={sourcesOf(list)}>
          <Card rows>
            {ours.map(item => (
              <ItemToTick
                key={item.key}
                item={item}
                onPress={() => list.toggle(item)}
              />
            ))}
          </Card>
          <ThemedText variant="small" tone="muted">
            Quantities follow today’s measurements, unless you typed them. Tick
            what you already have, and it is left off the order.
          </ThemedText>
        </Section>
      )}
      {theirs.length > 0 && (
        <Section
          title="Customer to buy"
          action={{label: 'Share', icon: Share, onPress: list.shareTheirs}}>
          <Card rows>
            {theirs.map(item => (
              <ListRow
                key={item.key}
                title={item.name}
                subtitle={item.detail}
                value={formatCount(item.qty, item.unit)}
              />
            ))}
          </Card>
        </Section>
      )}
    </ScreenFrame>
  );
};

export const ShoppingList = ({route}) => {
  const jobRecords = useJobRecords(route.params.jobId);
  return jobRecords ? (
    <JobList jobRecords={jobRecords} />
  ) : (
    <MissingRecord what="job" />
  );
};
