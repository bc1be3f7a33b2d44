// Picks a job's customer, from the most recent ones or by search.
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  FieldFrame,
  ListRow,
  SearchBox,
  ThemedText,
} from '~components/Common';
import {CustomerRow} from '~components/Customers/CustomerRow';
import {NEW_CUSTOMER} from '~config/jobFields';
import {findCustomers, hasCustomers, recentCustomers} from '~core/jobs';
import {recordIn} from '~core/records';
import {space} from '~theme';

const RECENT = 3;
const MOST_FOUND = 6;

const Finder = ({recordIndex, onChoose, onAdd}) => {
  const [query, setQuery] = useState('');
  const sought = query.trim();
  const found = useMemo(
    () =>
      sought
        ? [
            ...findCustomers(recordIndex, sought),
            ...findCustomers(recordIndex, sought, {archived: true}),
          ]
        : recentCustomers(recordIndex, RECENT),
    [recordIndex, sought],
  );
  return (
    <>
      <SearchBox
        label="Find a customer"
        placeholder="Name, phone or postcode"
        value={query}
        onChange={setQuery}
      />
      <View style={styles.rows}>
        {found.slice(0, MOST_FOUND).map(customer => (
          <CustomerRow
            key={customer.id}
            customer={customer}
            marksArchived
            onChoose={onChoose}
          />
        ))}
        <ListRow
          icon={UserPlus}
          tone="success"
          title="New customer"
          subtitle={sought && `Add “${sought}”`}
          chevron={false}
          onPress={() => onAdd(sought)}
        />
      </View>
      {found.length > MOST_FOUND && (
        <ThemedText variant="small" tone="muted">
          {found.length - MOST_FOUND} more match. Keep typing to narrow them.
        </ThemedText>
      )}
    </>
  );
};

export const CustomerChooser = ({
  recordIndex,
  value,
  onChange,
  onAdd,
  ...frame
}) => {
  const customer = recordIn(recordIndex, 'customer', value);
  const change = (
    <ActionButton
      kind="quiet"
      label="Change"
      aria-label="Change customer"
      onPress={() => onChange(null)}
    />
  );
  if (value === NEW_CUSTOMER) {
    return (
      <View style={styles.chosen}>
        <ListRow
          icon={UserPlus}
          tone="success"
          title="New customer"
          actions={hasCustomers(recordIndex) && change}
        />
      </View>
    );
  }
  return customer ? (
    <View style={styles.chosen}>
      <CustomerRow customer={customer} marksArchived actions={change} />
    </View>
  ) : (
    <FieldFrame {...frame}>
      <Finder
        recordIndex={recordIndex}
        onChoose={({id}) => onChange(id)}
        onAdd={typed => {
          onChange(NEW_CUSTOMER);
          onAdd(typed);
        }}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  rows: {marginHorizontal: -space.lg},
  chosen: {marginHorizontal: -space.lg, marginVertical: -space.sm},
});
