// A customer: how to reach them, their ongoing jobs and their history.
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {ClashCards} from '~components/Clashes/ClashCards';
import {
  ActionButton,
  Card,
  MissingRecord,
  Notice,
  ScreenFrame,
  Section,
  ThemedText,
} from '~components/Common';
import {ContactCard} from '~components/Customers/ContactCard';
import {ContractorCard} from '~components/Customers/ContractorCard';
import {JobRow} from '~components/Jobs/JobRow';
import {CustomerBalance} from '~components/Money/CustomerBalance';
import {isOngoing} from '~core/jobs';
import {clashesOn, customerJobRecordsIn, recordIn} from '~core/records';
import {useCustomerActions} from '~hooks/customers/useCustomerActions';
import {useIndexWhileFocused} from '~hooks/records/useIndexWhileFocused';
import {countOf} from '~utils/countOf';

const JobGroup = ({title, recordsByJob, none}) => (
  <Section title={title}>
    {recordsByJob.length > 0 ? (
      <Card rows>
        {recordsByJob.map(jobRecords => (
          <JobRow key={jobRecords.job.id} jobRecords={jobRecords} />
        ))}
      </Card>
    ) : (
      <ThemedText tone="muted">{none}</ThemedText>
    )}
  </Section>
);

export const CustomerDetail = ({route, navigation}) => {
  const customerId = route.params?.customerId;
  const recordIndex = useIndexWhileFocused();
  const customer = recordIn(recordIndex, 'customer', customerId);
  const {restore} = useCustomerActions(customer);
  if (!customer) {
    return <MissingRecord what="customer" />;
  }
  const recordsByJob = customerJobRecordsIn(recordIndex, customerId).reverse();
  const edit = () => navigation.navigate('CustomerForm', {customerId});
  return (
    <ScreenFrame
      title={customer.name}
      subtitle={countOf(recordsByJob.length, 'job')}
      tools={[{icon: Pencil, label: 'Edit customer', onPress: edit}]}
      footer={
        customer.deleted ? (
          <ActionButton label="Restore customer" onPress={restore} />
        ) : (
          <ActionButton
            icon={Plus}
            label="New job"
            onPress={() => navigation.navigate('JobForm', {customerId})}
          />
        )
      }>
      {customer.deleted && (
        <Notice
          tone="neutral"
          title="Archived"
          text="They are hidden from your list. Their jobs and documents are kept."
        />
      )}
      <ClashCards clashes={clashesOn('customer', customer)} />
      <ContactCard customer={customer} onEdit={edit} />
      {customer.isContractor && <ContractorCard customer={customer} />}
      {customer.notes ? (
        <Section title="Notes">
          <Card>
            <ThemedText selectable>{customer.notes}</ThemedText>
          </Card>
        </Section>
      ) : null}
      <CustomerBalance recordsByJob={recordsByJob} />
      <JobGroup
        title="Ongoing jobs"
        recordsByJob={recordsByJob.filter(isOngoing)}
        none="Nothing on the go."
      />
      <JobGroup
        title="Job history"
        recordsByJob={recordsByJob.filter(jobRecords => !isOngoing(jobRecords))}
        none="Paid and lost jobs will be listed here."
      />
    </ScreenFrame>
  );
};
