// Sets a password: the first one after a mailed link, or a new one from Settings.
import {
  ActionButton,
  Card,
  Fields,
  Notice,
  ScreenFrame,
  ThemedText,
  useFields,
} from '~components/Common';
import {changePasswordFields, firstPasswordFields} from '~config/accessFields';
import {useAccount} from '~hooks/account/useAccount';
import {showRefusal} from '~hooks/account/useServer';
import {useSignOut} from '~hooks/account/useSignOut';
import {notify} from '~utils/notify';

export const ChoosePassword = ({navigation}) => {
  const {account, setPassword} = useAccount();
  const signOut = useSignOut();
  const isFirst = account?.needsPassword;
  const form = useFields(isFirst ? firstPasswordFields : changePasswordFields);
  const save = form.submit(async ({password, currentPassword}) => {
    const passwords = {password, ...(currentPassword && {currentPassword})};
    if (!showRefusal(form, await setPassword(passwords)) && !isFirst) {
      notify('Your password is changed.', {tone: 'success'});
      navigation.goBack();
    }
  });
  return (
    <ScreenFrame
      title={isFirst ? 'Choose a password' : 'Change password'}
      subtitle={account?.email}
      footer={<ActionButton label="Save password" onPress={save} />}>
      {isFirst && account.passwordErased && (
        <Notice
          title="Your old password no longer works"
          text="Anyone can sign up with any address, and this link is the first proof that this one is yours. So the password was erased and other devices were signed out. It happens only once, and your records are untouched."
        />
      )}
      <Card>
        <Fields form={form} />
      </Card>
      <ThemedText variant="small" tone="muted">
        Other devices will ask you to sign in again. They keep any work that has
        not synced.
      </ThemedText>
      {isFirst && (
        <ActionButton kind="quiet" label="Sign out" onPress={signOut} />
      )}
    </ScreenFrame>
  );
};
