// A job's shopping list, what is already in the van, and sharing the rest.
import {shoppingListOf, shoppingText} from '~core';
import {shareText} from '~utils/shareText';
import {useBusiness} from './useBooks';
import {useKept} from './useKept';

const NONE = [];

export const useShoppingList = file => {
  const business = useBusiness();
  const [inHand, setInHand] = useKept(`in hand for ${file.job.id}`, NONE);
  const {quote, items} = shoppingListOf(file);
  const ours = items.filter(item => !item.customerSupplies);
  const theirs = items.filter(item => item.customerSupplies);
  // A tick is for that quantity, so an item comes back when a remeasure changes it.
  const tickOf = item => `${item.key} ${item.qty}`;
  const isInHand = item => inHand.includes(tickOf(item));
  const toBuy = ours.filter(item => !isInHand(item));

  const send = (heading, listed) =>
    shareText(
      shoppingText({heading, reference: file.job.title, items: listed}),
      heading,
    );

  return {
    quote,
    ours,
    theirs,
    toBuy,
    isInHand,
    toggle: item =>
      setInHand(
        isInHand(item)
          ? inHand.filter(tick => tick !== tickOf(item))
          : [...inHand, tickOf(item)],
      ),
    shareOrder: () => send(`Order from ${business.name}`, toBuy),
    shareTheirs: () => send(`Tiles to buy, from ${business.name}`, theirs),
  };
};
