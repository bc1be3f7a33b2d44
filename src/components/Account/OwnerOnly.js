// Shows its children to the owner, and an explanation to a team member.
import Lock from 'lucide-react-native/icons/lock';
import {EmptyList, ScreenFrame} from '~components/Common';
import {useAccount} from '~hooks/account/useAccount';

export const OwnerOnly = ({title, children}) =>
  useAccount().isOwner ? (
    children
  ) : (
    <ScreenFrame title={title}>
      <EmptyList
        icon={Lock}
        title="Only the owner can change this"
        text="Ask them if something here needs to be different."
      />
    </ScreenFrame>
  );
