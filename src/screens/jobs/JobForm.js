// A job's customer, title and site.
import {
  ActionButton,
  Card,
  Chip,
  ChipLine,
  Field,
  Fields,
  MissingRecord,
  ScreenFrame,
} from '~components/Common';
import {CustomerChooser} from '~components/Jobs/CustomerChooser';
import {MyLocation} from '~components/Jobs/MyLocation';
import {COMMON_JOB_TYPES} from '~core/jobs';
import {businessIn, phoneField} from '~core/records';
import {useJobForm} from '~hooks/jobs/useJobForm';
import {useRecord} from '~hooks/records/useRecordIndex';

// Which field of a new customer to fill with the text from the search box.
const fieldFor = typed => {
  if (typed.includes('@')) {
    return 'email';
  }
  return phoneField.safeParse(typed).data ? 'phone' : 'name';
};

const Details = ({job, customerId}) => {
  const {recordIndex, form, save, followCustomer} = useJobForm(job, customerId);
  const {vatRate} = businessIn(recordIndex);
  return (
    <ScreenFrame
      title={job ? 'Edit job' : 'New job'}
      subtitle={job?.title}
      footer={
        <ActionButton label={job ? 'Save job' : 'Create job'} onPress={save} />
      }>
      <Card>
        <Field
          form={form}
          name="customerId"
          as={CustomerChooser}
          recordIndex={recordIndex}
          onChange={followCustomer}
          onAdd={typed => typed && form.fill({[fieldFor(typed)]: typed})}
        />
        <Fields form={form} names={['name', 'phone', 'email']} />
      </Card>
      <Card>
        <Field form={form} name="title" />
        <ChipLine>
          {COMMON_JOB_TYPES.map(title => (
            <Chip
              key={title}
              label={title}
              onPress={() => form.fill({title, jobType: title})}
            />
          ))}
        </ChipLine>
        <Field form={form} name="siteAddress" />
        <MyLocation form={form} />
        {job && (vatRate > 0 || job.vatRate !== null) && (
          <Field form={form} name="vatRate" placeholder={String(vatRate)} />
        )}
      </Card>
      {job && (
        <Card>
          <Fields form={form} names={['jobType', 'town']} />
        </Card>
      )}
    </ScreenFrame>
  );
};

export const JobForm = ({route: {params: {jobId, customerId} = {}}}) => {
  const job = useRecord('job', jobId);
  return jobId && !job ? (
    <MissingRecord what="job" />
  ) : (
    <Details job={job} customerId={customerId} />
  );
};
