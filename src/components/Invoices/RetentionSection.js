// What a contractor is holding back, and when it is released. The days are the job's, and can change after sending.
import {Card, LiveField, Section, Stack, ThemedText} from '~components/Common';
import {releaseFields} from '~config/invoiceFields';
import {releaseDaysOf, retainedOn} from '~core/billing';
import {formatMoney} from '~core/money';
import {useEdits} from '~hooks/records/useEdits';

export const ReleaseDays = ({jobRecords: {job}}) => {
  const {change} = useEdits();
  const days = releaseDaysOf(job);
  return Object.entries(releaseFields).map(([name, field], at) => (
    <LiveField
      key={name}
      field={field}
      value={days[at]}
      onValue={day => change('job', job.id, {[name]: day})}
    />
  ));
};

export const RetentionSection = ({jobRecords, balance}) => {
  const held = retainedOn(balance);
  return (
    held > 0 && (
      <Section title="Retention">
        <Card>
          <Stack gap="lg">
            <ThemedText>{`${formatMoney(held, balance.currency)} is held back, and is not late until its release.`}</ThemedText>
            <ReleaseDays jobRecords={jobRecords} />
          </Stack>
        </Card>
      </Section>
    )
  );
};
