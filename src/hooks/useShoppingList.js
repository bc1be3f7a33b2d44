// A job's shopping list, what is already in the van, and sharing the rest.
import {lessInHand, shoppingListOf, shoppingText, toggledTicks} from '~core';
import {shareText} from '~utils/shareText';
import {useBusiness} from './useBooks';
import {useKept} from './useKept';
import {useProductsById} from './useProducts';

const NONE = [];

export const useShoppingList = file => {
  const business = useBusiness();
  const products = useProductsById();
  const [ticks, setTicks] = useKept(`in hand for ${file.job.id}`, NONE);
  const {quote, changes, items} = shoppingListOf(file, products);
  const ours = lessInHand(
    items.filter(item => !item.customerSupplies),
    ticks,
  );
  const theirs = items.filter(item => item.customerSupplies);
  const toBuy = ours.filter(item => item.qty > 0);

  const send = (heading, listed) =>
    shareText(
      shoppingText({heading, reference: file.job.title, items: listed}),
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
