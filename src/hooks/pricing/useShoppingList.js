// A job's shopping list, what is already in the van, and sharing the rest.
import {
  lessInHand,
  shoppingListOf,
  shoppingText,
  toggledTicks,
} from '~core/quotes';
import {useDeviceState} from '~hooks/device/useDeviceState';
import {useBusiness} from '~hooks/records/useRecordIndex';
import {shareText} from '~utils/shareText';
import {useProductsById} from './useProducts';

const NONE = [];

export const useShoppingList = jobRecords => {
  const business = useBusiness();
  const products = useProductsById();
  const [ticks, setTicks] = useDeviceState(
    `in hand for ${jobRecords.job.id}`,
    NONE,
  );
  const {quote, changes, items} = shoppingListOf(jobRecords, products);
  const ours = lessInHand(
    items.filter(item => !item.customerSupplies),
    ticks,
  );
  const theirs = items.filter(item => item.customerSupplies);
  const toBuy = ours.filter(item => item.qty > 0);

  const send = (heading, listed) =>
    shareText(
      shoppingText({heading, reference: jobRecords.job.title, items: listed}),
      heading,
    );

  return {
    quote,
    changes,
    ours,
    theirs,
    toBuy,
    toggle: item => setTicks(toggledTicks(ticks, item)),
    shareOrder: () => send(`Order from ${business.name}`, toBuy),
    shareTheirs: () => send(`Tiles to buy, from ${business.name}`, theirs),
  };
};
