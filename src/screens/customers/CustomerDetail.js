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
  Words,
} from '~components/Common';
import {ContactCard} from '~components/Customers/ContactCard';
import {ContractorCard} from '~components/Customers/ContractorCard';
import {JobRow} from '~components/Jobs/JobRow';
import {CustomerBalance} from '~components/Money/CustomerBalance';
import {clashesOn, isOngoing, jobFilesOfCustomer, recordIn} from '~core';
import {useBooksInView} from '~hooks/useBooksInView';
import {useCustomerActions} from '~hooks/useCustomerActions';
import {countOf} from '~utils/countOf';

const JobGroup = ({title, files, none}) => (
  <Section title={title}>
    {files.length > 0 ? (
      <Card rows>
        {files.map(file => (
          <JobRow key={file.job.id} file={file} />
        ))}
      </Card>
    ) : (
      <Words tone="muted">{none}</Words>
    )}
  </Section>
);

export const CustomerDetail = ({route, navigation}) => {
  const customerId = route.params?.customerId;
  const books = useBooksInView();
  const customer = recordIn(books, 'customer', customerId);
  const {restore} = useCustomerActions(customer);
  if (!customer) {
    return <MissingRecord what="customer" />;
  }
  const files = jobFilesOfCustomer(books, customerId).reverse();
  const edit = () => navigation.navigate('CustomerForm', {customerId});
  return (
    <ScreenFrame
      title={customer.name}
      subtitle={countOf(files.length, 'job')}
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
            <Words selectable>{customer.notes}</Words>
          </Card>
        </Section>
      ) : null}
      <CustomerBalance files={files} />
      <JobGroup
        title="Ongoing jobs"
        files={files.filter(isOngoing)}
        none="Nothing on the go."
      />
      <JobGroup
        title="Job history"
        files={files.filter(file => !isOngoing(file))}
        none="Paid and lost jobs will be listed here."
      />
    </ScreenFrame>
  );
};
