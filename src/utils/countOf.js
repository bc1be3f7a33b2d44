import {formatQuantity} from '~core/money';

/** "1 job", "1,200 jobs". */
export const countOf = (count, noun) =>
  `${formatQuantity(count)} ${noun}${count === 1 ? '' : 's'}`;
