// A job's quotes, newest first, for Job Detail.
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import {Card, ListRow, Section} from '~components/Common';
import {draftQuoteOf} from '~core/quotes';
import {useQuoteActions} from '~hooks/quotes/useQuoteActions';
import {useJobRecords} from '~hooks/records/useRecordIndex';
import {QuoteRow} from './QuoteRow';

export const QuotesSection = ({jobId}) => {
  const jobRecords = useJobRecords(jobId);
  const {startQuote} = useQuoteActions();
  if (!jobRecords) {
    return null;
  }
  const {quotes} = jobRecords;
  const onPress = () => startQuote(jobId);
  const mayAdd = quotes.length > 0 && !draftQuoteOf(jobRecords);
  return (
    <Section
      title="Quotes"
      action={mayAdd && {label: 'New quote', icon: Plus, onPress}}>
      <Card rows>
        {quotes.length === 0 && (
          <ListRow
            icon={FileText}
            title="Build quote"
            subtitle="From areas, materials or your own words"
            onPress={onPress}
          />
        )}
        {[...quotes].reverse().map(quote => (
          <QuoteRow key={quote.id} quote={quote} />
        ))}
      </Card>
    </Section>
  );
};
