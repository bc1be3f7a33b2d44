// A message with the business's review link, for the customer of a finished job.
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Send from 'lucide-react-native/icons/send';
import Star from 'lucide-react-native/icons/star';
import {
  ActionButton,
  Card,
  EmptyList,
  Fields,
  IconButton,
  ListRow,
  MissingRecord,
  Notice,
  ScreenFrame,
} from '~components/Common';
import {CustomerRow} from '~components/Customers/CustomerRow';
import {ReviewLinkRow} from '~components/Jobs/MarketingSection';
import {formatDay} from '~core/calendar';
import {reviewObstacleOf} from '~core/marketing';
import {useReviewRequest} from '~hooks/marketing/useReviewRequest';
import {
  useBusiness,
  useJobRecords,
  useRecord,
} from '~hooks/records/useRecordIndex';
import {formatPhone} from '~utils/contact';

const TITLE = 'Review request';

const Request = ({job, customer, navigation}) => {
  const {form, askedOn, link, send, copyLink} = useReviewRequest(job, customer);
  const {id: customerId, name, phone, email} = customer;
  const contact = phone ? formatPhone(phone) : email;
  const editCustomer = () => navigation.navigate('CustomerForm', {customerId});
  return (
    <ScreenFrame
      title={TITLE}
      subtitle={job.title}
      footer={
        contact ? (
          <ActionButton icon={Send} label="Send request" onPress={send} />
        ) : (
          <ActionButton label="Add a phone or email" onPress={editCustomer} />
        )
      }>
      {askedOn && (
        <Notice tone="success" title={`Asked on ${formatDay(askedOn)}`} />
      )}
      {!contact && (
        <Notice
          tone="warning"
          text={`${name} has no phone or email to send this to.`}
        />
      )}
      <Card rows>
        <CustomerRow
          customer={customer}
          subtitle={contact ?? 'No phone or email'}
          onChoose={editCustomer}
        />
        <ListRow
          icon={Link}
          title="Review link"
          subtitle={link}
          actions={
            <IconButton
              kind="tinted"
              icon={Copy}
              label="Copy review link"
              onPress={copyLink}
            />
          }
        />
      </Card>
      <Card>
        <Fields form={form} />
      </Card>
    </ScreenFrame>
  );
};

export const ReviewRequest = ({route, navigation}) => {
  const jobRecords = useJobRecords(route.params?.jobId);
  const customer = useRecord('customer', jobRecords?.job.customerId);
  const business = useBusiness();
  if (!customer) {
    return <MissingRecord what="job" />;
  }
  const obstacle = reviewObstacleOf(jobRecords, business);
  return obstacle ? (
    <ScreenFrame title={TITLE} subtitle={jobRecords.job.title}>
      {obstacle === 'noLink' ? (
        <Card rows>
          <ReviewLinkRow />
        </Card>
      ) : (
        <EmptyList
          icon={Star}
          title="This job is not finished"
          text="Mark it complete, and then ask for a review."
        />
      )}
    </ScreenFrame>
  ) : (
    <Request job={jobRecords.job} {...{customer, navigation}} />
  );
};
