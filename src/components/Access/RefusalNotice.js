// Shown on Home until every change that the server refused has been dismissed.
import {useNavigation} from '@react-navigation/native';
import {Notice} from '~components/Common';
import {useRefusals} from '~hooks/sync/useUnsynced';
import {countOf} from '~utils/countOf';

export const RefusalNotice = () => {
  const {length} = useRefusals();
  const navigation = useNavigation();
  return length === 0 ? null : (
    <Notice
      tone="warning"
      text={`The server turned down ${countOf(length, 'change')}. What you typed is kept.`}
      actions={[
        {
          label: 'See what happened',
          onPress: () => navigation.navigate('SyncDetail'),
        },
      ]}
    />
  );
};
