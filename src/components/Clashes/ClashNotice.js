// Stands on Home for as long as anything that two phones changed waits to be checked.
import {useNavigation} from '@react-navigation/native';
import {Notice} from '~components/Common';
import {clashesIn, mayPick} from '~core';
import {useAccount} from '~hooks/useAccount';
import {useBooks} from '~hooks/useBooks';
import {countOf} from '~utils/countOf';

export const ClashNotice = () => {
  const {role} = useAccount().account ?? {};
  const count = useBooks(
    books => clashesIn(books).filter(open => mayPick(role, open)).length,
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
