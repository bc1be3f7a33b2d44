// Lists the unresolved clashes, where two phones changed the same thing.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {ClashCards} from '~components/Clashes/ClashCards';
import {Card, EmptyList, ScreenFrame} from '~components/Common';
import {clashesIn} from '~core/records';
import {useIndexWhileFocused} from '~hooks/records/useIndexWhileFocused';

export const Clashes = () => {
  const clashes = clashesIn(useIndexWhileFocused());
  return (
    <ScreenFrame title="Two versions" subtitle="Choose which to keep">
      <ClashCards clashes={clashes} />
      {clashes.length === 0 && (
        <Card>
          <EmptyList
            icon={CircleCheck}
            title="Nothing to check"
            text="If two phones change the same thing, both versions are kept here."
          />
        </Card>
      )}
    </ScreenFrame>
  );
};
