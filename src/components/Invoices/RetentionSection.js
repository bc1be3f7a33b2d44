// What a contractor is holding back, and when it is released. The days are the job's, and can change after sending.
import {Card, LiveField, Section, Stack, Words} from '~components/Common';
import {releaseFields} from '~config/invoiceFields';
import {formatMoney, releaseDaysOf, retainedOn} from '~core';
import {useEdits} from '~hooks/useEdits';

export const ReleaseDays = ({file: {job}}) => {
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

export const RetentionSection = ({file, balance}) => {
  const held = retainedOn(balance);
  return (
    held > 0 && (
      <Section title="Retention">
        <Card>
          <Stack gap="lg">
            <Words>{`${formatMoney(held, balance.currency)} is held back, and is not late until its release.`}</Words>
            <ReleaseDays file={file} />
          </Stack>
        </Card>
      </Section>
    )
  );
};
