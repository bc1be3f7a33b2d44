// A job and everything that belongs to it, with its next step at the top.
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {AreasSection} from '~components/Areas';
import {ClashCards} from '~components/Clashes/ClashCards';
import {
  ActionButton,
  AfterFirstFrame,
  Card,
  Column,
  Columns,
  Divider,
  IconButton,
  ListRow,
  MissingRecord,
  Row,
  ScreenFrame,
  Stack,
  StatusTag,
  StepBar,
  ThemedText,
  useIsLargeText,
} from '~components/Common';
import {CustomerRow} from '~components/Customers/CustomerRow';
import {InvoicesSection} from '~components/Invoices';
import {JobMenu} from '~components/Jobs/JobMenu';
import {JobNotes} from '~components/Jobs/JobNotes';
import {MarketingSection} from '~components/Jobs/MarketingSection';
import {PhotosSection} from '~components/Photos';
import {QuotesSection} from '~components/Quotes';
import {clashesInJob, isOffered} from '~core/clashes';
import {JOB_STAGES, jobStatus} from '~core/jobs';
import {useNextStep} from '~hooks/jobs/useNextStep';
import {useJobRecords, useRecord} from '~hooks/records/useRecordIndex';
import {callNumber, formatPhone, oneLine} from '~utils/contact';

const CustomerAndSite = ({job, customer, onCustomer, onEdit, onLocate}) => {
  const {name, phone, email} = customer;
  return (
    <Card rows>
      <CustomerRow
        customer={customer}
        subtitle={phone ? formatPhone(phone) : (email ?? 'No phone or email')}
        onChoose={onCustomer}
        actions={
          phone && (
            <IconButton
              kind="tinted"
              icon={Phone}
              label={`Call ${name}`}
              onPress={() => callNumber(phone)}
            />
          )
        }
      />
      <ListRow
        icon={MapPin}
        tone="neutral"
        title={oneLine(job.siteAddress) || 'Add the site address'}
        titleLines={0}
        subtitle={
          job.siteAddress ? 'Site address' : 'Type it, or use your location'
        }
        actions={
          <IconButton
            kind="tinted"
            icon={LocateFixed}
            label="Use my location"
            onPress={onLocate}
          />
        }
        onPress={onEdit}
      />
    </Card>
  );
};

const OpenJob = ({jobRecords, navigation}) => {
  const {job} = jobRecords;
  const {id: jobId, customerId} = job;
  const customer = useRecord('customer', customerId);
  const step = useNextStep(jobRecords);
  const [showsMenu, setShowsMenu] = useState(false);
  const isLarge = useIsLargeText();
  const edit = () => navigation.navigate('JobForm', {jobId});
  return (
    <ScreenFrame
      wide
      title={job.title}
      subtitle={customer?.name}
      tools={[
        {
          icon: Ellipsis,
          label: 'Job options',
          onPress: () => setShowsMenu(true),
        },
      ]}
      footer={
        step.take && <ActionButton label={step.label} onPress={step.take} />
      }>
      <ClashCards clashes={clashesInJob(jobRecords).filter(isOffered)} />
      <Columns>
        <Column>
          <Card>
            <StepBar steps={JOB_STAGES} current={step.stage} />
            <Divider />
            <Row wrap={isLarge}>
              <Stack grow={!isLarge} style={isLarge && styles.line}>
                <ThemedText variant="small" tone="muted">
                  {step.hint}
                </ThemedText>
              </Stack>
              <StatusTag status={jobStatus(jobRecords)} />
            </Row>
          </Card>
          {customer && (
            <CustomerAndSite
              job={job}
              customer={customer}
              onCustomer={() =>
                navigation.navigate('CustomerDetail', {customerId})
              }
              onEdit={edit}
              onLocate={() =>
                navigation.navigate('JobForm', {jobId, locate: true})
              }
            />
          )}
          <AreasSection jobId={jobId} />
        </Column>
        <Column>
          <AfterFirstFrame>
            <QuotesSection jobId={jobId} />
            {jobRecords.quotes.length > 0 && (
              <Card rows>
                <ListRow
                  icon={ShoppingCart}
                  title="Shopping list"
                  onPress={() => navigation.navigate('ShoppingList', {jobId})}
                />
              </Card>
            )}
            <InvoicesSection jobId={jobId} />
            <PhotosSection jobRecords={jobRecords} />
            <MarketingSection jobRecords={jobRecords} />
            <JobNotes job={job} />
          </AfterFirstFrame>
        </Column>
      </Columns>
      <JobMenu
        jobRecords={jobRecords}
        visible={showsMenu}
        onEdit={edit}
        onClose={() => setShowsMenu(false)}
      />
    </ScreenFrame>
  );
};

export const JobDetail = ({route, navigation}) => {
  const jobRecords = useJobRecords(route.params?.jobId);
  return jobRecords ? (
    <OpenJob jobRecords={jobRecords} navigation={navigation} />
  ) : (
    <MissingRecord what="job" />
  );
};

const styles = StyleSheet.create({line: {width: '100%'}});
