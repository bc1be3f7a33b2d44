/** `{value: label}` as the options of a choice. */
export const optionsOf = labels =>
  Object.entries(labels).map(([value, label]) => ({value, label}));
