// The Money tab's lists.
export {countByGroup, findMoneyRows, moneyRowsIn} from './moneyLists.js';
