// Which server this device signs in to.
import {Linking, Platform} from 'react-native';
import {ActionButton, Fields, Sheet, useFields} from '~components/Common';
import {serverFields} from '~config/accountFields';
import {usePreferences} from '~hooks/device/usePreferences';

export const ServerSheet = ({onClose}) => {
  const {serverUrl, setPreference} = usePreferences();
  const form = useFields(serverFields, {values: {serverUrl}});
  const save = form.submit(async values => {
    // The web app may only call the server that served it, so a browser opens the
    // other server's page.
    await (Platform.OS === 'web'
      ? Linking.openURL(values.serverUrl, '_self')
      : setPreference('serverUrl', values.serverUrl));
    onClose();
  });
  return (
    <Sheet
      title="Your server"
      form={form}
      onClose={onClose}
      footer={<ActionButton label="Use this server" onPress={save} />}>
      <Fields form={form} />
    </Sheet>
  );
};
