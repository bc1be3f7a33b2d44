// Describes a clash in words for the tiler.
import {zonesOf} from '../geometry/sketch/zones.js';
import {formatArea, formatMoney, formatQuantity} from '../money/format.js';
import {inWords, labelled} from '../records/describeChange.js';
import {valueAtPath} from '../records/paths.js';
import {businessIn, isRecordType, recordIn} from '../records/recordIndex.js';
import {RECORD_TYPES} from '../records/types/index.js';
import {describePricedItem} from './pricedItems.js';

const LABELS = {
  cisRate: 'CIS rate',
  customerId: 'Customer',
  customerReference: 'Their order number',
  deleted: 'Archived',
  depositPercent: 'Deposit %',
  detail: 'Prices the customer sees',
  dueOn: 'Due date',
  exclusions: 'Not included',
  intro: 'Introduction',
  invoiceMessage: 'The message sent with an invoice',
  location: 'Site position',
  logoKey: 'Logo',
  portion: 'Amount',
  qty: 'Quantity',
  quoteMessage: 'The message sent with a quote',
  scope: 'Scope of work',
  unitPrice: 'Price',
  vatNumber: 'VAT number',
  vatRate: 'VAT rate',
};

const AMOUNTS = /price$|cost$|charge$/i;

const nameOf = (type, record) =>
  type === 'business'
    ? 'Your business'
    : record.number ||
      record.title ||
      record.name ||
      (RECORD_TYPES[type].isDraft ? `Draft ${type}` : labelled(type));

const sketchInWords = area =>
  zonesOf(area)
    .map(({name, areaM2}) => `${name} ${formatArea(areaM2)}`)
    .join(', ') || 'Nothing drawn';

const valueInWords = (recordIndex, field, value) => {
  if (value === null || value === undefined || value.length === 0) {
    return 'Left blank';
  }
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  if (typeof value === 'number') {
    return AMOUNTS.test(field)
      ? formatMoney(value, businessIn(recordIndex).currency)
      : formatQuantity(value);
  }
  if (['discount', 'portion'].includes(field)) {
    return (value.kind ?? value.basis) === 'percent'
      ? `${formatQuantity(value.value)} %`
      : formatMoney(value.value, businessIn(recordIndex).currency);
  }
  const linked = field.replace(/Id$/, '');
  const named =
    linked !== field &&
    isRecordType(linked) &&
    recordIn(recordIndex, linked, value);
  if (named) {
    return nameOf(linked, named);
  }
  return field === 'sketch'
    ? sketchInWords(value)
    : inWords(value) || 'Left blank';
};

/**
 * Gives `{subject, label, current, other}`, such as `{subject: 'Hall floor · Draft quote',
 * label: 'Price of Tiling', current: '£45.00', other: '£42.50'}`. Two sketches are also given as `sketches`.
 */
export const describeClash = (recordIndex, {type, record, clash}) => {
  const rules = RECORD_TYPES[type];
  const [name, itemId, itemField] = clash.path.split('/');
  const job = recordIn(recordIndex, 'job', record.jobId);
  const subject = [job?.title, nameOf(type, record)]
    .filter(Boolean)
    .join(' · ');
  const priced = describePricedItem(recordIndex, record, clash.path);
  const item =
    itemId &&
    (priced?.item ||
      valueAtPath(rules, record, `${name}/${itemId}`)?.description ||
      'a line');
  if (clash.isRemoval) {
    return {subject: job?.title, label: item || nameOf(type, record)};
  }
  const field = itemField ?? name;
  const label = priced?.label ?? LABELS[field] ?? labelled(field);
  const values = [valueAtPath(rules, record, clash.path), clash.value];
  const [current, other] = values.map(each =>
    [
      priced?.inWords(each) ?? valueInWords(recordIndex, field, each),
      priced?.noteOn(each),
    ]
      .filter(Boolean)
      .join('\n'),
  );
  return {
    subject,
    label: item ? `${label} of ${item}` : label,
    sketches: field === 'sketch' ? values : undefined,
    current,
    other,
  };
};
