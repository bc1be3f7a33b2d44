/** A message to a document's customer, from its business. */
export const letter = ({customer, business}, body) =>
  `Hello ${customer.name},\n\n${body}\n\nThanks,\n${business.name}`;
