// Invites an email address, then shows its code to pass on.
import {useState} from 'react';
import {
  ActionButton,
  Fields,
  Sheet,
  ThemedText,
  useFields,
} from '~components/Common';
import {inviteFields} from '~config/accessFields';
import {useAccount} from '~hooks/account/useAccount';
import {showRefusal} from '~hooks/account/useServer';
import {useBusiness} from '~hooks/records/useRecordIndex';
import {shareText} from '~utils/shareText';

const InviteCode = ({invite: {code, email, mailed}, onClose}) => {
  const {name} = useBusiness();
  const {account} = useAccount();
  const message = `Join ${name} on Tiling Quotes: sign up at ${account.serverUrl} as ${email}, choose "I have an invite" (it is also in Settings), and enter ${code}`;
  return (
    <Sheet
      title="Their code"
      onClose={onClose}
      footer={
        <ActionButton
          label="Share the code"
          onPress={() => shareText(message)}
        />
      }>
      <ThemedText variant="figure" align="center" selectable>
        {code}
      </ThemedText>
      <ThemedText tone="muted">
        {mailed ? `We have emailed it to ${email}.` : `Pass it on to ${email}.`}{' '}
        They sign up with that address, choose “I have an invite”, and enter it.
      </ThemedText>
    </Sheet>
  );
};

export const InviteSheet = ({email, onInvite, onClose}) => {
  const [invite, setInvite] = useState(null);
  const form = useFields(inviteFields, {values: {email}});
  const send = form.submit(async values => {
    const result = await onInvite(values.email);
    if (!showRefusal(form, result)) {
      setInvite({...result.data, ...values});
    }
  });
  return invite ? (
    <InviteCode invite={invite} onClose={onClose} />
  ) : (
    <Sheet
      title="Invite someone"
      form={form}
      onClose={onClose}
      footer={<ActionButton label="Send invite" onPress={send} />}>
      <Fields form={form} />
    </Sheet>
  );
};
