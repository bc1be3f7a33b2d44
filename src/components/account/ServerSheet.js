// Which server this device signs in to.
import {ActionButton, Fields, Sheet, useFields} from '~components/Common';
import {serverFields} from '~config/accountFields';
import {usePreferences} from '~hooks/usePreferences';

export const ServerSheet = ({onClose}) => {
  const {serverUrl, setPreference} = usePreferences();
  const form = useFields(serverFields, {values: {serverUrl}});
  const save = form.submit(async values => {
    await setPreference('serverUrl', values.serverUrl);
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
