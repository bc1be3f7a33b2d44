// Sent documents that are waiting on a customer, the longest waiting first.
import {useState} from 'react';
import {ActionButton, Card, ListRow, Section} from '~components/Common';
import {formatMoney, recordIn} from '~core';

const AT_FIRST = 3;
const MORE = 20;

export const ToChase = ({title, books, documents, describe, onOpen}) => {
  const [limit, setLimit] = useState(AT_FIRST);
  const hidden = documents.length - limit;
  return documents.length === 0 ? null : (
    <Section title={title} note={String(documents.length)}>
      <Card rows>
        {documents.slice(0, limit).map(sent => {
          const job = recordIn(books, 'job', sent.jobId);
          const {amount, when} = describe(sent);
          return (
            <ListRow
              key={sent.id}
              title={recordIn(books, 'customer', job.customerId)?.name}
              subtitle={`${sent.number} · ${job.title}\n${when}`}
              value={formatMoney(amount, sent.frozen.currency)}
              onPress={() => onOpen(sent)}
            />
          );
        })}
        {hidden > 0 && (
          <ActionButton
            kind="quiet"
            label={`Show ${Math.min(hidden, MORE)} more`}
            onPress={() => setLimit(limit + MORE)}
          />
        )}
      </Card>
    </Section>
  );
};
