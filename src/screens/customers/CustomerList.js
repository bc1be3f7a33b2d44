// Every customer, by name, with the archived ones apart.
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import {useCallback} from 'react';
import {
  EmptyList,
  FilterChips,
  RecordList,
  ScreenFrame,
  SearchBox,
} from '~components/Common';
import {CustomerRow} from '~components/Customers/CustomerRow';
import {useCustomerList} from '~hooks/customers/useCustomerList';
import {countOf} from '~utils/countOf';

export const CustomerList = ({navigation}) => {
  const list = useCustomerList();
  const {found, group, query} = list;
  const add = () => navigation.navigate('CustomerForm');
  const renderRow = useCallback(
    customer => (
      <CustomerRow
        customer={customer}
        onChoose={({id}) =>
          navigation.navigate('CustomerDetail', {customerId: id})
        }
      />
    ),
    [navigation],
  );
  return (
    <ScreenFrame
      title="Customers"
      subtitle={countOf(list.currentCount, 'customer')}
      action={{icon: Plus, label: 'New customer', onPress: add}}
      inHeader={
        <SearchBox
          label="Search customers"
          placeholder="Name, phone or postcode"
          value={query}
          onChange={list.setQuery}
        />
      }
      scroll={false}>
      {list.archivedCount > 0 && (
        <FilterChips
          label="Which customers"
          value={group}
          onChange={list.setGroup}
          options={[
            {value: 'current', label: 'Current', count: found.current.length},
            {
              value: 'archived',
              label: 'Archived',
              count: found.archived.length,
            },
          ]}
        />
      )}
      <RecordList
        items={found[group]}
        topWhen={`${group} ${query}`}
        underChips={list.archivedCount > 0}
        renderRow={renderRow}
        empty={
          query ? (
            <EmptyList
              icon={SearchX}
              title="No customer matches"
              text="Try part of a name, a phone number or a postcode."
            />
          ) : (
            <EmptyList
              icon={Users}
              title={
                list.archivedCount > 0
                  ? 'No current customers'
                  : 'No customers yet'
              }
              text="Their details, jobs and quotes are kept together here."
              action={{label: 'Add a customer', kind: 'second', onPress: add}}
            />
          )
        }
      />
    </ScreenFrame>
  );
};
