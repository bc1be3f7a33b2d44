// Picks the job that a quote is copied to.
import {useState} from 'react';
import {Card, ListRow, SearchBox, Sheet, Words} from '~components/Common';
import {findJobs, recordIn} from '~core';
import {useBooks} from '~hooks/useBooks';
import {useQuoteActions} from '~hooks/useQuoteActions';

const MOST_SHOWN = 20;

export const CopyQuoteSheet = ({quote, onClose}) => {
  const books = useBooks();
  const {copyQuote} = useQuoteActions();
  const [query, setQuery] = useState('');
  const found = findJobs(books, query).filter(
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
        <Words tone="muted">
          {query
            ? 'No other job matches that.'
            : 'There is no other job yet. Add one, then copy this quote to it.'}
        </Words>
      ) : (
        <Card rows>
          {found.slice(0, MOST_SHOWN).map(({job}) => (
            <ListRow
              key={job.id}
              title={job.title}
              subtitle={recordIn(books, 'customer', job.customerId)?.name}
              onPress={() => copyTo(job)}
            />
          ))}
        </Card>
      )}
      {found.length > MOST_SHOWN && (
        <Words variant="small" tone="muted">
          These are the newest {MOST_SHOWN}. Search for an older job.
        </Words>
      )}
    </Sheet>
  );
};
