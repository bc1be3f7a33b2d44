// A customer's details. One with jobs can be archived, and one without deleted.
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import {
  ActionButton,
  Card,
  Fields,
  MissingRecord,
  ScreenFrame,
  Stack,
  ThemedText,
} from '~components/Common';
import {formatSums, takingsOf} from '~core/billing';
import {customerJobRecordsIn, jobsOfCustomer} from '~core/records';
import {useCustomerActions} from '~hooks/customers/useCustomerActions';
import {useCustomerForm} from '~hooks/customers/useCustomerForm';
import {useRecord, useRecordIndex} from '~hooks/records/useRecordIndex';
import {useToday} from '~hooks/records/useToday';
import {countOf} from '~utils/countOf';

const Removal = ({customer, onGone}) => {
  const jobCount = useRecordIndex(
    recordIndex => jobsOfCustomer(recordIndex, customer.id).length,
  );
  const today = useToday();
  const owed = useRecordIndex(recordIndex => {
    const recordsByJob = customerJobRecordsIn(recordIndex, customer.id);
    return formatSums(takingsOf(recordsByJob, today).owed.sums);
  });
  const {archive, remove} = useCustomerActions(customer);
  const leaving = act => async () => (await act()) && onGone();
  if (jobCount === 0) {
    return (
      <ActionButton
        kind="danger"
        icon={Trash}
        label="Delete customer"
        onPress={leaving(remove)}
      />
    );
  }
  return customer.deleted ? null : (
    <Stack gap="sm">
      <ActionButton
        kind="second"
        icon={Archive}
        label="Archive customer"
        onPress={leaving(archive)}
      />
      <ThemedText variant="small" tone="muted" align="center">
        With {countOf(jobCount, 'job')} on record they cannot be deleted.
        Archiving hides them from your list.
        {owed && ` They still owe ${owed}, which stays on Home and Money.`}
      </ThemedText>
    </Stack>
  );
};

const Details = ({customer, navigation}) => {
  const {form, save} = useCustomerForm(customer);
  return (
    <ScreenFrame
      title={customer ? 'Edit customer' : 'New customer'}
      subtitle={customer?.name}
      footer={<ActionButton label="Save customer" onPress={save} />}>
      <Card>
        <Fields form={form} />
      </Card>
      {customer && (
        <Removal
          customer={customer}
          onGone={() => form.leave(() => navigation.popToTop())}
        />
      )}
    </ScreenFrame>
  );
};

export const CustomerForm = ({route, navigation}) => {
  const customerId = route.params?.customerId;
  const customer = useRecord('customer', customerId);
  return customerId && !customer ? (
    <MissingRecord what="customer" />
  ) : (
    <Details customer={customer} navigation={navigation} />
  );
};
