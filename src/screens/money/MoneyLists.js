// Every invoice, quote and payment. Home opens it at one `list` and `group`.
import SearchX from 'lucide-react-native/icons/search-x';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  EmptyList,
  FilterChips,
  RecordList,
  ScreenFrame,
  SearchBox,
  Segments,
} from '~components/Common';
import {InvoiceRow} from '~components/Invoices';
import {PaymentRow} from '~components/Money/PaymentRow';
import {QuoteRow} from '~components/Quotes';
import {moneyLists} from '~config/moneyLists';
import {formatSums} from '~core/billing';
import {useMoneyList} from '~hooks/invoices/useMoneyList';
import {space} from '~theme';

const ROWS = {
  invoices: ({record}) => <InvoiceRow invoice={record} showJob />,
  quotes: ({record}) => <QuoteRow quote={record} showJob />,
  payments: ({record, invoice}) => (
    <PaymentRow payment={record} invoice={invoice} />
  ),
};

const LISTS = Object.entries(moneyLists).map(([value, {label}]) => ({
  value,
  label,
}));

const chipsOf = ({chips, occasional}, counts, chosen) =>
  Object.entries({all: 'All', ...chips})
    .map(([value, label]) => ({value, label, count: counts[value] ?? 0}))
    .filter(
      ({value, count}) =>
        count > 0 || value === chosen || !occasional.includes(value),
    );

const subtitleOf = ({list, group}, {owed, overdue, credit, received}) => {
  const byGroup = {
    overdue: [overdue, 'overdue'],
    in_credit: [credit, 'held as credit'],
  };
  const [{sums}, words] =
    list === 'payments'
      ? [received, 'in this month']
      : (byGroup[group] ?? [owed, 'owed to you']);
  return `${formatSums(sums) || 'Nothing'} ${words}`;
};

export const MoneyLists = ({route: {params}, navigation}) => {
  const [view, setView] = useState({
    list: params?.list ?? 'invoices',
    group: params?.group ?? 'all',
  });
  const [query, setQuery] = useState('');
  useEffect(() => {
    if (params?.list) {
      setView({list: params.list, group: params.group});
      setQuery('');
      navigation.setParams({list: undefined, group: undefined});
    }
  }, [params?.list, params?.group, navigation]);

  const {list, group} = view;
  const {rows, counts, total, takings} = useMoneyList(list, group, query);
  const look = moneyLists[list];
  const showAll = () => {
    setView({list, group: 'all'});
    setQuery('');
  };
  return (
    <ScreenFrame
      title="Money"
      subtitle={subtitleOf(view, takings)}
      inHeader={
        <SearchBox
          label={`Search ${list}`}
          placeholder="Customer, number or amount"
          value={query}
          onChange={setQuery}
        />
      }
      scroll={false}>
      <View style={styles.lists}>
        <Segments
          label="List"
          options={LISTS}
          value={list}
          onChange={chosen => setView({list: chosen, group: 'all'})}
        />
      </View>
      {total > 0 && (
        <FilterChips
          label="Show"
          options={chipsOf(look, counts, group)}
          value={group}
          onChange={chosen => setView({list, group: chosen})}
        />
      )}
      <RecordList
        key={list}
        items={rows}
        topWhen={`${group} ${query}`}
        underChips={total > 0}
        renderRow={ROWS[list]}
        empty={
          total > 0 ? (
            <EmptyList
              icon={SearchX}
              title={`No ${look.noun} matches`}
              action={{
                label: `Show all ${list}`,
                kind: 'second',
                onPress: showAll,
              }}
            />
          ) : (
            <EmptyList
              icon={look.icon}
              title={`No ${list} yet`}
              text={look.none}
              action={{
                label: 'Go to jobs',
                kind: 'second',
                onPress: () => navigation.navigate('Jobs'),
              }}
            />
          )
        }
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  lists: {paddingHorizontal: space.lg, paddingTop: space.md},
});
