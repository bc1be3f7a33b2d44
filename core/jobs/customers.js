// The customer list, and what follows from changing a customer.
import {
  jobRecordsIn,
  jobsOfCustomer,
  recordIn,
  recordsIn,
} from '../records/recordIndex.js';
import {RECORD_TYPES} from '../records/types/index.js';
import {foldText, matcherFor, searchKeyOf} from '../search/matching.js';
import {samePhoneAs} from '../search/phoneNumbers.js';
import {memoizeByRef} from '../utils/memoizeByRef.js';
import {siteAddressFields} from './jobSite.js';
import {jobStatus} from './jobStatus.js';

export const customerKeyOf = memoizeByRef(({name, phone, email, address}) =>
  searchKeyOf(name, phone, email, address),
);

const directoryEntryOf = memoizeByRef(customer => ({
  customer,
  name: foldText(customer.name),
  key: customerKeyOf(customer),
}));

const byName = (a, b) => (a.name < b.name ? -1 : Number(a.name > b.name));
const directoryOf = memoizeByRef(customers => {
  const entries = customers.map(directoryEntryOf).sort(byName);
  return {
    current: entries.filter(({customer}) => !customer.deleted),
    archived: entries.filter(({customer}) => customer.deleted),
  };
});

/**
 * The customers that match `query`, sorted by name. Current ones by default, or else
 * `archived` ones.
 */
export const findCustomers = (recordIndex, query, {archived = false} = {}) => {
  const matches = matcherFor(query);
  const directory = directoryOf(recordsIn(recordIndex, 'customer'));
  return directory[archived ? 'archived' : 'current']
    .filter(({key}) => matches(key))
    .map(({customer}) => customer);
};

export const hasCustomers = recordIndex =>
  recordsIn(recordIndex, 'customer').length > 0;

/** The customers most recently added or given a job, who are the likeliest to want another. */
export const recentCustomers = (recordIndex, count) => {
  const latest = [
    ...recordsIn(recordIndex, 'customer').slice(-count),
    ...recordsIn(recordIndex, 'job').slice(-count * 5),
  ].sort((a, b) => b.order - a.order);
  return [...new Set(latest.map(({id, customerId}) => customerId ?? id))]
    .map(id => recordIn(recordIndex, 'customer', id))
    .filter(customer => customer && !customer.deleted)
    .slice(0, count);
};

/** A customer already saved with this phone number or email, or null. */
export const customerWithContact = (recordIndex, {phone, email}) => {
  const isSamePhone = phone && samePhoneAs(phone);
  return (
    recordsIn(recordIndex, 'customer').find(
      other =>
        (phone && other.phone && isSamePhone(other.phone)) ||
        (email && other.email?.toLowerCase() === email.toLowerCase()),
    ) ?? null
  );
};

/**
 * The edits for `changed` fields. A new address carries over to jobs that have
 * no site, and to enquiries at the old address. A job that has been quoted
 * stays where it is, since the customer may have moved house.
 */
export const customerEdits = (recordIndex, customer, changed) => {
  const follows = job =>
    job.siteAddress === '' ||
    (job.siteAddress === customer.address &&
      jobStatus(jobRecordsIn(recordIndex, job.id)) === 'enquiry');
  const moving = changed.address
    ? jobsOfCustomer(recordIndex, customer.id).filter(follows)
    : [];
  return [
    {type: 'customer', recordId: customer.id, fields: changed},
    ...moving.map(job => ({
      type: 'job',
      recordId: job.id,
      fields: siteAddressFields(job, changed.address),
    })),
  ];
};

/** The edit that brings a deleted record back as it was. */
export const restoringEdit = (type, record) => ({
  type,
  recordId: record.id,
  fields: Object.fromEntries(
    Object.keys(RECORD_TYPES[type].fields).map(name => [name, record[name]]),
  ),
});
