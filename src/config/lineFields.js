// The forms that add and change a draft's lines.
import {formatArea, formatMoney, formatUnit, unitFromText} from '~core/money';
import {NO_ROOM} from '~core/pricing';
import {
  lineSchema,
  percentField,
  priceField,
  requiredText,
  signedField,
} from '~core/records';
import {discountForTotal} from '~core/sending';
import {readField} from './fieldKinds';
import {costField, moneyField} from './figureFields';

const {unit, room} = lineSchema.shape;

const qtyField = {
  kind: 'amount',
  label: 'Quantity',
  schema: signedField,
  initial: 1,
};

const roomField = {label: 'Room', schema: room, placeholder: NO_ROOM};

export const lineFields = ({currency, hasUnit, mayBeExtra, mayKeep}) => ({
  description: {
    label: 'Description',
    schema: requiredText('Say what this line is for.', 2000),
  },
  qty: qtyField,
  unit: {
    label: 'Unit',
    schema: unit,
    placeholder: 'm², day, bag',
    input: {autoCapitalize: 'none'},
    parse: text => ({value: unitFromText(text)}),
    format: formatUnit,
    when: () => hasUnit,
  },
  unitPrice: moneyField('Unit price', currency, {
    schema: signedField,
    signed: true,
    missing: 'Enter a price, or 0.',
  }),
  cost: costField(currency),
  category: {
    kind: 'segments',
    label: 'Counts as',
    // Not 'material', or typed labour would appear on the shopping list and be exempt from
    // CIS deductions.
    initial: 'other',
    options: [
      {value: 'labour', label: 'Labour'},
      {value: 'material', label: 'Material'},
      {value: 'other', label: 'Other'},
    ],
  },
  room: roomField,
  optional: {
    kind: 'switch',
    label: 'Optional extra',
    hint: 'Outside the total until the customer chooses it.',
    when: () => mayBeExtra,
  },
  replaces: {
    kind: 'picked',
    label: 'If chosen, it replaces',
    optional: true,
    blank: [],
    when: typed => typed.optional,
  },
  keep: {
    kind: 'switch',
    label: 'Save to Materials & Rates',
    hint: 'For use in later quotes.',
    when: () => mayKeep,
  },
});

export const checkLine = ({keep, unitPrice}) => ({
  unitPrice: keep && unitPrice < 0 && 'A saved price cannot be below zero.',
});

const allInField = document => {
  const plain = moneyField('Total to pay', document.currency, {
    schema: priceField,
  });
  return {
    ...plain,
    hint: [
      document.vatRate > 0 && 'With VAT.',
      document.lines.some(line => line.optional) &&
        'Optional extras go on top.',
      'The discount is worked out from it.',
    ]
      .filter(Boolean)
      .join(' '),
    when: ({kind}) => kind === 'total',
    parse: typed => {
      const read = readField(plain, typed);
      const {problem, nearest = []} = read.problem
        ? {}
        : discountForTotal(document, read.value);
      const offers = nearest.map(value => ({
        value,
        label: formatMoney(value, document.currency),
      }));
      return problem ? {problem, offers} : read;
    },
  };
};

export const discountFields = ({currency, linesTotal, document}) => ({
  kind: {
    kind: 'segments',
    label: 'Set it by',
    initial: 'percent',
    options: [
      {value: 'percent', label: 'A percentage'},
      {value: 'amount', label: 'An amount'},
      {value: 'total', label: 'All-in total'},
    ],
  },
  percent: {
    kind: 'amount',
    label: 'Discount',
    suffix: '%',
    schema: percentField,
    when: ({kind}) => kind === 'percent',
  },
  amount: moneyField('Discount', currency, {
    schema: priceField.max(linesTotal, 'That is more than the lines come to.'),
    when: ({kind}) => kind === 'amount',
  }),
  total: allInField(document),
});

export const zoneOption = zone => ({
  value: zone.key,
  label: zone.label,
  subtitle: formatArea(zone.areaM2),
});

export const areaLineFields = {
  place: {kind: 'choice', label: 'Area'},
  product: {kind: 'picked', label: 'Rate per m²', missing: 'Choose a rate.'},
};

export const savedLineFields = {
  product: {kind: 'picked', label: 'Material or rate'},
  qty: qtyField,
  room: roomField,
};

export const supplyFields = {
  product: {kind: 'picked', label: 'Material', missing: 'Choose a material.'},
  qty: {
    ...qtyField,
    schema: qtyField.schema.refine(qty => qty > 0, 'Enter more than zero.'),
  },
};
