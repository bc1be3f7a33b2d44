// The Settings tab: the business, this device, and the account.
import Download from 'lucide-react-native/icons/download';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import LogOut from 'lucide-react-native/icons/log-out';
import Palette from 'lucide-react-native/icons/palette';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import {JoinTeam} from '~components/Access/JoinTeam';
import {
  ActionButton,
  AfterFirstFrame,
  Card,
  ListRow,
  LiveField,
  ScreenFrame,
  Section,
} from '~components/Common';
import {syncIconOf, syncLabelOf} from '~components/Home/SyncMark';
import {preferenceFields} from '~config/preferenceFields';
import {useAccount} from '~hooks/account/useAccount';
import {useSignOut} from '~hooks/account/useSignOut';
import {useMayJoinTeam} from '~hooks/account/useTeam';
import {usePreferences} from '~hooks/device/usePreferences';
import {useSyncState} from '~hooks/sync/useSyncState';

const SyncRow = ({onPress}) => {
  const sync = useSyncState();
  return (
    <ListRow
      icon={syncIconOf(sync)}
      tone={sync.isStopped ? 'warning' : 'success'}
      title="Sync"
      subtitle={syncLabelOf(sync)}
      onPress={onPress}
    />
  );
};

export const Preferences = ({navigation}) => {
  const {account, isOwner} = useAccount();
  const {setPreference, ...preferences} = usePreferences();
  const signOut = useSignOut();
  const mayJoinTeam = useMayJoinTeam();
  const isSample = account?.isSample;
  const link = (screen, icon, title, subtitle) => (
    <ListRow
      {...{icon, title, subtitle}}
      onPress={() => navigation.navigate(screen)}
    />
  );
  return (
    <ScreenFrame
      title="Settings"
      subtitle={isSample ? 'Sample business' : account?.email}>
      {isOwner && (
        <Section title="Your business">
          <Card rows>
            {link(
              'BusinessSetup',
              Store,
              'Business details',
              'Name, VAT, terms and bank details',
            )}
            {link(
              'Branding',
              Palette,
              'Branding',
              'How quotes and invoices look',
            )}
            {link(
              'Materials',
              Layers,
              'Materials & Rates',
              'Your prices and labour',
            )}
            {!isSample &&
              link('Team', Users, 'Team', 'Who else works with you')}
          </Card>
        </Section>
      )}
      {mayJoinTeam && <JoinTeam />}
      <Section title="On this device">
        <Card>
          {Object.entries(preferenceFields).map(([name, field]) => (
            <LiveField
              key={name}
              field={field}
              value={preferences[name]}
              onValue={value => setPreference(name, value)}
            />
          ))}
        </Card>
      </Section>
      <AfterFirstFrame>
        <Section title="Your account" note={!isOwner && 'Team member'}>
          <Card rows>
            {!isSample && (
              <SyncRow onPress={() => navigation.navigate('SyncDetail')} />
            )}
            {!isSample && link('ChoosePassword', KeyRound, 'Change password')}
            {link(
              'Privacy',
              ShieldCheck,
              'What the app collects',
              'And where it goes',
            )}
            {link(
              'FaultLog',
              FileWarning,
              'Fault log',
              'To share if the app goes wrong',
            )}
            {!isSample &&
              isOwner &&
              link(
                'ExportData',
                Download,
                'Export my data',
                'Records, photos and spreadsheets',
              )}
            {!isSample && (
              <ListRow
                icon={Trash}
                tone="error"
                title="Delete my data"
                onPress={() => navigation.navigate('DeleteData')}
              />
            )}
          </Card>
        </Section>
        <ActionButton
          kind="second"
          icon={LogOut}
          label={isSample ? 'Leave the sample' : 'Sign out'}
          onPress={signOut}
        />
      </AfterFirstFrame>
    </ScreenFrame>
  );
};
