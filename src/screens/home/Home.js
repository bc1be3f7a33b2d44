// The business at a glance: what needs chasing, and where the jobs stand.
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {
  Card,
  NothingYet,
  Notice,
  ScreenFrame,
  Section,
} from '~components/Common';
import {Shortcuts} from '~components/home/Shortcuts';
import {StatusCounts} from '~components/home/StatusCounts';
import {SyncMark} from '~components/home/SyncMark';
import {ToChase} from '~components/home/ToChase';
import {
  businessIn,
  countByStatus,
  daysBetween,
  jobFileIn,
  jobFilesIn,
  outstandingOn,
  recordsIn,
  toChaseIn,
} from '~core';
import {useAccount} from '~hooks/useAccount';
import {useBooksInView} from '~hooks/useBooksInView';
import {useToday} from '~hooks/useToday';
import {countOf} from '~utils/countOf';

const Figures = ({books, navigation}) => {
  const today = useToday();
  const {quotes, invoices} = toChaseIn(books, today);
  const since = day => countOf(daysBetween(day, today), 'day');
  return (
    <>
      <ToChase
        title="Overdue invoices"
        books={books}
        documents={invoices}
        describe={invoice => ({
          amount: outstandingOn(jobFileIn(books, invoice.jobId), invoice),
          when: `${since(invoice.dueAt)} overdue`,
        })}
        onOpen={({id}) => navigation.navigate('InvoiceEditor', {invoiceId: id})}
      />
      <ToChase
        title="Quotes awaiting a reply"
        books={books}
        documents={quotes}
        describe={({total, issuedAt}) => ({
          amount: total,
          when: issuedAt < today ? `Sent ${since(issuedAt)} ago` : 'Sent today',
        })}
        onOpen={({id}) => navigation.navigate('QuoteEditor', {quoteId: id})}
      />
      <Section title="Jobs by status">
        <StatusCounts
          counts={countByStatus(jobFilesIn(books))}
          onOpen={status => navigation.navigate('Jobs', {status})}
        />
      </Section>
    </>
  );
};

export const Home = ({navigation}) => {
  const books = useBooksInView();
  const {account, signOut} = useAccount();
  const isSample = account?.isSample;
  return (
    <ScreenFrame
      title={businessIn(books).name || 'Home'}
      subtitle={isSample ? 'Sample business' : <SyncMark />}
      action={{
        icon: Plus,
        label: 'New job',
        onPress: () => navigation.navigate('JobForm'),
      }}>
      {isSample && (
        <Notice
          text="This is a sample, with made-up customers. Try anything: nothing here is kept."
          actions={[{label: 'Leave the sample', onPress: signOut}]}
        />
      )}
      <Shortcuts />
      {recordsIn(books, 'customer').length === 0 ? (
        <Card>
          <NothingYet
            icon={UserPlus}
            title="Ready for your first job"
            text="Start with who it is for. Then measure the room, and the quote follows."
            action={{
              label: 'Add your first customer',
              onPress: () => navigation.navigate('CustomerForm'),
            }}
          />
        </Card>
      ) : (
        <Figures books={books} navigation={navigation} />
      )}
    </ScreenFrame>
  );
};
