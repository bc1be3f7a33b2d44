// Which clashes belong on which screen, each as `{type, record, clash}`.
import {letterheadOf} from '../records/letterhead.js';
import {clashesOn} from '../records/openClashes.js';
import {businessIn, recordIn} from '../records/recordIndex.js';
import {RECORD_TYPES} from '../records/types/index.js';
import {memoizeByRef} from '../utils/memoizeByRef.js';

/**
 * False for merged text. That is flagged in its own field, so a screen that shows the field
 * needs no card for it.
 */
export const isOffered = ({clash}) => !clash.isJoined;

export const clashesInJob = memoizeByRef(jobRecords => [
  ...clashesOn('job', jobRecords.job),
  ...Object.entries(RECORD_TYPES).flatMap(([type, {collection}]) =>
    (jobRecords[collection] ?? []).flatMap(record => clashesOn(type, record)),
  ),
]);

const BUSINESS_WORDING = {
  quote: ['intro', 'terms', 'quoteMessage'],
  invoice: ['invoiceMessage'],
};

const among = (paths, clashes) =>
  clashes.filter(({clash}) => paths.includes(clash.path));

/** The clashes on anything that a draft prints or is priced from. */
export const clashesInDocument = ({recordIndex, type, draft, jobRecords}) => {
  const business = businessIn(recordIndex);
  const customer = recordIn(recordIndex, 'customer', jobRecords.job.customerId);
  const printed = Object.keys(letterheadOf(business));
  return [
    ...clashesOn(type, draft),
    ...(type === 'quote' ? jobRecords.areas : []).flatMap(area =>
      clashesOn('area', area),
    ),
    ...among(
      ['title', 'siteAddress', 'vatRate'],
      clashesOn('job', jobRecords.job),
    ),
    ...among(
      ['name', 'address', 'phone', 'email'],
      clashesOn('customer', customer),
    ),
    ...among(
      [...printed, 'vatRate', ...BUSINESS_WORDING[type]],
      clashesOn('business', business),
    ),
  ].filter(({clash}) => !clash.isRemoval);
};
