import {isolated, withNamesIsolated} from '../utils/textDirection.js';

/** A message to a document's customer, from its business. */
export const letter = ({customer, business}, body) =>
  `Hello ${isolated(customer.name)},\n\n${withNamesIsolated(body)}\n\nThanks,\n${business.name}`;
