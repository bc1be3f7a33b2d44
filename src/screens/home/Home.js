// The business at a glance: what needs chasing, and where the jobs stand.
import Clock from 'lucide-react-native/icons/clock';
import MailQuestionMark from 'lucide-react-native/icons/mail-question-mark';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {
  Card,
  FigureCard,
  FigureGrid,
  NothingYet,
  Notice,
  ScreenFrame,
  Section,
} from '~components/Common';
import {RefusalNotice} from '~components/access/RefusalNotice';
import {OverdueInvoices} from '~components/home/OverdueInvoices';
import {Shortcuts} from '~components/home/Shortcuts';
import {StatusCounts} from '~components/home/StatusCounts';
import {SyncMark} from '~components/home/SyncMark';
import {FollowUpSection} from '~components/Quotes';
import {RenumberedNotices} from '~components/Sending';
import {
  businessIn,
  countByStatus,
  jobFilesIn,
  overdueInvoicesIn,
  quotesAwaitingReply,
  recordsIn,
} from '~core';
import {useAccount} from '~hooks/useAccount';
import {useBooksInView} from '~hooks/useBooksInView';
import {useToday} from '~hooks/useToday';
import {countOf} from '~utils/countOf';

const Figures = ({books, navigation}) => {
  const today = useToday();
  const quotes = quotesAwaitingReply(books, today);
  const invoices = overdueInvoicesIn(books, today);
  return (
    <>
      <FigureGrid>
        <FigureCard
          label="Awaiting reply"
          value={countOf(quotes.length, 'quote')}
          icon={MailQuestionMark}
          onPress={() => navigation.navigate('Jobs', {status: 'quoted'})}
        />
        <FigureCard
          label="Overdue"
          value={countOf(invoices.length, 'invoice')}
          icon={Clock}
          tone={invoices.length > 0 ? 'error' : 'neutral'}
          onPress={() => navigation.navigate('Jobs', {status: 'invoiced'})}
        />
      </FigureGrid>
      <OverdueInvoices books={books} invoices={invoices} today={today} />
      <FollowUpSection />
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
          text="A sample, with made-up customers. Try anything: none of it is kept."
          actions={[{label: 'Leave the sample', onPress: signOut}]}
        />
      )}
      <RefusalNotice />
      <RenumberedNotices />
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
