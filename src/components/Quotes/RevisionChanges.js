// What a revision changes from the version sent before it.
import GitCompare from 'lucide-react-native/icons/git-compare-arrows';
import {Notice} from '~components/Common';
import {changeListOf, revisionNoteOf} from '~core';

const MOST_LINES = 12;

export const RevisionChanges = ({file, quote, document}) => {
  const note = revisionNoteOf(file, quote, document);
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
