// The "I have an invite" button and sheet. Joining a team replaces the account's own business.
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {
  ActionButton,
  Fields,
  Notice,
  Sheet,
  ThemedText,
  useFields,
} from '~components/Common';
import {joinFields} from '~config/accessFields';
import {useAccount} from '~hooks/account/useAccount';
import {showRefusal} from '~hooks/account/useServer';
import {useBusiness} from '~hooks/records/useRecordIndex';

const JoinSheet = ({onClose}) => {
  const {account, joinTeam} = useAccount();
  const {name} = useBusiness();
  const form = useFields(joinFields);
  const join = form.submit(async ({code}) =>
    showRefusal(form, await joinTeam(code)),
  );
  return (
    <Sheet
      title="Join a team"
      onClose={onClose}
      footer={<ActionButton label="Join" onPress={join} />}>
      <ThemedText tone="muted">
        Enter the code that was made for {account?.email}.
      </ThemedText>
      {name ? (
        <Notice
          tone="warning"
          text={`Joining deletes your own business, ${name}: its details, its branding, and any work that you have not saved or synced.`}
        />
      ) : null}
      <Fields form={form} />
    </Sheet>
  );
};

export const JoinTeam = () => {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ActionButton
        kind="second"
        icon={Users}
        label="I have an invite"
        onPress={() => setOpen(true)}
      />
      {isOpen && <JoinSheet onClose={() => setOpen(false)} />}
    </>
  );
};
