// Signing in with no password: ask for a link, then tap it or paste it.
import {useState} from 'react';
import {
  ActionButton,
  Fields,
  Notice,
  Sheet,
  ThemedText,
  useFields,
} from '~components/Common';
import {mailLinkFields, pasteLinkFields} from '~config/accessFields';
import {useAccount} from '~hooks/account/useAccount';
import {showRefusal, useServer} from '~hooks/account/useServer';

export const MailLinkSheet = ({email, onClose}) => {
  const ask = useServer();
  const {signInByLink} = useAccount();
  const [sentTo, setSentTo] = useState(null);
  const asking = useFields(mailLinkFields, {values: {email}});
  const pasting = useFields(pasteLinkFields);

  const mail = asking.submit(async values => {
    if (!showRefusal(asking, await ask('post', '/auth/magic-link', values))) {
      setSentTo(values.email);
    }
  });
  const enter = pasting.submit(async ({token}) =>
    showRefusal(pasting, await signInByLink(token)),
  );

  return (
    <Sheet
      title="Sign in by email"
      onClose={onClose}
      footer={
        sentTo ? (
          <ActionButton label="Use this link" onPress={enter} />
        ) : (
          <ActionButton label="Send the link" onPress={mail} />
        )
      }>
      {sentTo ? (
        <Notice
          tone="success"
          title="Check your email"
          text={`Tap the link that we sent to ${sentTo}. It works once, for 15 minutes.`}
          actions={[{label: 'Send another', onPress: () => setSentTo(null)}]}
        />
      ) : (
        <ThemedText tone="muted">
          No password needed, so it is the way in if you have forgotten yours.
          Your first link asks for a new password, and signs your other devices
          out.
        </ThemedText>
      )}
      <Fields key={sentTo} form={sentTo ? pasting : asking} />
    </Sheet>
  );
};
