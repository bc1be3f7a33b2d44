// Signing in, signing up, or trying the sample business.
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Server from 'lucide-react-native/icons/server';
import {useState} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {MailLinkSheet} from '~components/Access/MailLinkSheet';
import {ServerSheet} from '~components/Account/ServerSheet';
import {Welcome} from '~components/Account/Welcome';
import {
  ActionButton,
  Divider,
  Field,
  IconButton,
  Notice,
  ScrollArea,
  Stack,
  ThemedText,
  useBottomInset,
  usePress,
} from '~components/Common';
import {useAccount} from '~hooks/account/useAccount';
import {useRemovalCheck} from '~hooks/account/useRemovalCheck';
import {useSignInForm} from '~hooks/account/useSignInForm';
import {usePreferences} from '~hooks/device/usePreferences';
import {column, space} from '~theme';

const WIDTH = 480;

export const SignIn = () => {
  const {reason, openSample} = useAccount();
  const {serverUrl} = usePreferences();
  const {form, isNew, failure, submit, swap, createInstead} = useSignInForm();
  const [enter, isEntering] = usePress(submit);
  const [showsPassword, setShowsPassword] = useState(false);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  useRemovalCheck();
  const paddingBottom = useBottomInset() + space.lg;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScrollArea contentStyle={{paddingBottom}}>
        <Welcome width={WIDTH} />
        <Stack style={styles.body}>
          <ThemedText variant="title" role="heading" aria-level={2}>
            {isNew ? 'Create your account' : 'Sign in to your business'}
          </ThemedText>
          {reason ? <Notice tone="warning" text={reason} /> : null}
          <Field
            form={form}
            name="email"
            enterKeyHint="next"
            onSubmitEditing={() => form.hookForm.setFocus('password')}
          />
          <Field
            form={form}
            name="password"
            secureTextEntry={!showsPassword}
            enterKeyHint="go"
            onSubmitEditing={enter}
            end={
              <IconButton
                icon={showsPassword ? EyeOff : Eye}
                label={showsPassword ? 'Hide password' : 'Show password'}
                onPress={() => setShowsPassword(!showsPassword)}
              />
            }
          />
          {failure ? (
            <Notice
              tone="error"
              text={failure.problem}
              actions={[
                failure.isNoMatch && {
                  label: 'Create an account',
                  onPress: createInstead,
                },
              ]}
            />
          ) : null}
          <Stack gap="xs" style={styles.buttons}>
            <ActionButton
              label={isNew ? 'Sign up' : 'Sign in'}
              busy={isEntering}
              onPress={enter}
            />
            <ActionButton
              kind="quiet"
              label={isNew ? 'I already have an account' : 'New here? Sign up'}
              onPress={swap}
            />
            <ActionButton
              kind="quiet"
              label="Email me a sign-in link"
              onPress={() => setSheet('link')}
            />
          </Stack>
          <Divider />
          <Stack gap="xs" style={styles.buttons}>
            <ActionButton
              kind="second"
              label="Try the sample business"
              onPress={openSample}
            />
            <ActionButton
              kind="quiet"
              icon={Server}
              label={serverUrl.replace(/^\w+:\/\//, '') || 'Set the server'}
              aria-label={`Change server ${serverUrl}`}
              onPress={() => setSheet('server')}
            />
          </Stack>
        </Stack>
      </ScrollArea>
      {sheet === 'server' && <ServerSheet onClose={closeSheet} />}
      {sheet === 'link' && (
        <MailLinkSheet
          email={form.hookForm.getValues('email')}
          onClose={closeSheet}
        />
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  body: {...column, maxWidth: WIDTH, padding: space.xl, paddingBottom: 0},
  buttons: {marginTop: space.sm},
});
