// What a revision changes from the version sent before it.
import GitCompare from 'lucide-react-native/icons/git-compare-arrows';
import {Notice} from '~components/Common';
import {changeListOf, revisionNoteOf} from '~core/sending';

const MOST_LINES = 12;

export const RevisionChanges = ({jobRecords, quote, document}) => {
  const note = revisionNoteOf(jobRecords, quote, document);
  if (!note) {
    return null;
  }
  const changes = changeListOf(note, MOST_LINES);
  const since = `since ${note.previous.number}`;
  return (
    <Notice
      tone="neutral"
      icon={GitCompare}
      title={changes.length > 0 ? `Changed ${since}` : `No change ${since}`}
      text={changes.join('\n') || 'It has new dates, and the same prices.'}
    />
  );
};
