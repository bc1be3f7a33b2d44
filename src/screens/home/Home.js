// The business at a glance: what needs chasing, and where the jobs stand.
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {
  Card,
  EmptyList,
  Notice,
  ScreenFrame,
  Section,
} from '~components/Common';
import {RefusalNotice} from '~components/Access/RefusalNotice';
import {EvictionNotice} from '~components/Faults/EvictionNotice';
import {SyncStopNotice} from '~components/Faults/SyncStopNotice';
import {ClashNotice} from '~components/Clashes/ClashNotice';
import {OverdueInvoices} from '~components/Home/OverdueInvoices';
import {Shortcuts} from '~components/Home/Shortcuts';
import {StatusCounts} from '~components/Home/StatusCounts';
import {SyncMark} from '~components/Home/SyncMark';
import {MoneyFigures} from '~components/Money/MoneyFigures';
import {FollowUpSection} from '~components/Quotes';
import {RenumberedNotices} from '~components/Sending';
import {statusCountsIn} from '~core/jobs';
import {recordsIn} from '~core/records';
import {useAccount} from '~hooks/account/useAccount';
import {useIndexWhileFocused} from '~hooks/records/useIndexWhileFocused';
import {useBusiness, useRecordIndex} from '~hooks/records/useRecordIndex';
import {useToday} from '~hooks/records/useToday';

// Only this part subscribes to the records, so a change does not re-render the rest of Home.
const Figures = () => {
  const recordIndex = useIndexWhileFocused();
  const today = useToday();
  return (
    <>
      <MoneyFigures recordIndex={recordIndex} today={today} />
      <OverdueInvoices recordIndex={recordIndex} today={today} />
      <FollowUpSection />
      <Section title="Jobs by status">
        <StatusCounts counts={statusCountsIn(recordIndex)} />
      </Section>
    </>
  );
};

export const Home = ({navigation}) => {
  const {name} = useBusiness() ?? {};
  const isNew = useRecordIndex(
    recordIndex => recordsIn(recordIndex, 'customer').length === 0,
  );
  const {account, signOut} = useAccount();
  const isSample = account?.isSample;
  return (
    <ScreenFrame
      title={name || 'Home'}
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
      <SyncStopNotice />
      <EvictionNotice />
      <RefusalNotice />
      <ClashNotice />
      <RenumberedNotices />
      <Shortcuts />
      {isNew ? (
        <Card>
          <EmptyList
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
        <Figures />
      )}
    </ScreenFrame>
  );
};
