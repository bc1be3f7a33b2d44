// Shown on Home while any clash between two phones is unresolved.
import {useNavigation} from '@react-navigation/native';
import {Notice} from '~components/Common';
import {clashesIn} from '~core/records';
import {mayPick} from '~core/sending';
import {useAccount} from '~hooks/account/useAccount';
import {useRecordIndex} from '~hooks/records/useRecordIndex';
import {countOf} from '~utils/countOf';

export const ClashNotice = () => {
  const {role} = useAccount().account ?? {};
  const count = useRecordIndex(
    recordIndex =>
      clashesIn(recordIndex).filter(open => mayPick(role, open)).length,
  );
  const navigation = useNavigation();
  return count === 0 ? null : (
    <Notice
      tone="warning"
      text={`${countOf(count, 'thing')} changed on two phones at once. Nothing is lost.`}
      actions={[
        {
          label: 'Check and choose',
          onPress: () => navigation.navigate('Clashes'),
        },
      ]}
    />
  );
};
