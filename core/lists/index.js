// The Money tab's lists, and warming the caches behind the long lists.
export {countByGroup, findMoneyRows, moneyRowsIn} from './moneyLists.js';
