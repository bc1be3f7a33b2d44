import {Calculators} from '~screens/calculators/Calculators';
import {Materials} from '~screens/materials/Materials';
import {PriceArea} from '~screens/takeOff/PriceArea';
import {ShoppingList} from '~screens/takeOff/ShoppingList';

export const pricingScreens = {Calculators, Materials, PriceArea, ShoppingList};
