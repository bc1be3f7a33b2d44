// Shows its children to the owner, and an explanation to a team member.
import Lock from 'lucide-react-native/icons/lock';
import {NothingYet, ScreenFrame} from '~components/Common';
import {useAccount} from '~hooks/useAccount';

export const OwnerOnly = ({title, children}) =>
  useAccount().isOwner ? (
    children
  ) : (
    <ScreenFrame title={title}>
      <NothingYet
        icon={Lock}
        title="Only the owner can change this"
        text="Ask them if something here needs to be different."
      />
    </ScreenFrame>
  );
