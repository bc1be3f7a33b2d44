// Exact sums of decimals, and memoising.
export {withNamesIsolated} from './textDirection.js';
