// Offers the example list to an owner who has saved nothing yet.
import {Notice} from '~components/Common';
import {useAccount} from '~hooks/account/useAccount';
import {usePriceList} from '~hooks/pricing/usePriceList';
import {useProducts} from '~hooks/pricing/useProducts';

export const StarterOffer = () => {
  const {isOwner} = useAccount();
  const {addExamples} = usePriceList();
  return useProducts().length === 0 && isOwner ? (
    <Notice
      title="Start from examples?"
      text="Tiles, adhesive, grout and labour at typical UK prices, each marked as an example until you edit it."
      actions={[{label: 'Add the starter list', onPress: addExamples}]}
    />
  ) : null;
};
