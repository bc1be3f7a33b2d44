// A job's quotes, newest first, for Job Detail.
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import {Card, ListRow, Section} from '~components/Common';
import {draftQuoteOf} from '~core';
import {useJobFile} from '~hooks/useBooks';
import {useQuoteActions} from '~hooks/useQuoteActions';
import {QuoteRow} from './QuoteRow';

export const QuotesSection = ({jobId}) => {
  const file = useJobFile(jobId);
  const {startQuote} = useQuoteActions();
  if (!file) {
    return null;
  }
  const {quotes} = file;
  const onPress = () => startQuote(jobId);
  const mayAdd = quotes.length > 0 && !draftQuoteOf(file);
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
