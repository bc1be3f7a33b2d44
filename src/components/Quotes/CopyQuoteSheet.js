// Picks the job that a quote is copied to.
import {useState} from 'react';
import {Card, ListRow, SearchBox, Sheet, ThemedText} from '~components/Common';
import {findJobs} from '~core/jobs';
import {recordIn} from '~core/records';
import {useQuoteActions} from '~hooks/quotes/useQuoteActions';
import {useRecordIndex} from '~hooks/records/useRecordIndex';

const MOST_SHOWN = 20;

export const CopyQuoteSheet = ({quote, onClose}) => {
  const recordIndex = useRecordIndex();
  const {copyQuote} = useQuoteActions();
  const [query, setQuery] = useState('');
  const found = findJobs(recordIndex, query).filter(
    ({job}) => job.id !== quote.jobId,
  );
  const copyTo = job => {
    onClose();
    copyQuote(quote, job);
  };
  return (
    <Sheet
      title="Copy to another job"
      subtitle="Its lines and wording become a new draft there."
      onClose={onClose}>
      <SearchBox label="Search jobs" value={query} onChange={setQuery} />
      {found.length === 0 ? (
        <ThemedText tone="muted">
          {query
            ? 'No other job matches that.'
            : 'There is no other job yet. Add one, then copy this quote to it.'}
        </ThemedText>
      ) : (
        <Card rows>
          {found.slice(0, MOST_SHOWN).map(({job}) => (
            <ListRow
              key={job.id}
              title={job.title}
              subtitle={recordIn(recordIndex, 'customer', job.customerId)?.name}
              onPress={() => copyTo(job)}
            />
          ))}
        </Card>
      )}
      {found.length > MOST_SHOWN && (
        <ThemedText variant="small" tone="muted">
          These are the newest {MOST_SHOWN}. Search for an older job.
        </ThemedText>
      )}
    </Sheet>
  );
};
