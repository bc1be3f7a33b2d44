// A job's notes, saved as they are typed.
import {Section, TextField} from '~components/Common';
import {useLiveText} from '~hooks/forms/useLiveText';

const PAUSE_MS = 300;

const NotesEditor = ({job}) => {
  const live = useLiveText('job', job, 'notes', {pauseMs: PAUSE_MS});
  const isSaved = live.value === job.notes;
  return (
    <Section
      title="Notes"
      note={isSaved ? job.notes && 'Saved' : 'Not saved yet'}>
      <TextField
        label="Job notes"
        hideLabel
        multiline
        placeholder="Access, parking, the state of the floor. Customers never see these."
        {...live}
      />
    </Section>
  );
};

export const JobNotes = ({job}) => <NotesEditor key={job.id} job={job} />;
