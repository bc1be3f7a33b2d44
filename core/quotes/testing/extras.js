// Optional extras for the worked bathroom, whose floor tiles are line-5, at £98.
const extra = (id, description, qty, unitPrice, replaces = []) => ({
  id,
  description,
  qty,
  unitPrice,
  replaces,
  room: 'Bathroom',
  optional: true,
});

export const HEATING = extra('heating', 'Underfloor heating', 1, 320);
const MARBLE = extra('marble', 'Marble floor tiles', 4, 42, ['line-5']);
const SLATE = extra('slate', 'Slate floor tiles', 4, 20, ['line-5']);
export const EXTRAS = [HEATING, MARBLE, SLATE];
