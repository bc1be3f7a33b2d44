// The customer list, and what follows from changing a customer.
import {
  jobFileIn,
  jobsOfCustomer,
  perFile,
  recordIn,
  recordsIn,
} from '../records/books.js';
import {RECORD_TYPES} from '../records/types/index.js';
import {siteAddressFields} from './jobSite.js';
import {jobStatus} from './jobStatus.js';
import {samePhoneAs} from './phoneNumbers.js';
import {foldText, matcherFor, searchKeyOf} from './search.js';

export const customerKeyOf = perFile(({name, phone, email, address}) =>
  searchKeyOf(name, phone, email, address),
);

const directoryEntryOf = perFile(customer => ({
  customer,
  name: foldText(customer.name),
  key: customerKeyOf(customer),
}));

const byName = (a, b) => (a.name < b.name ? -1 : Number(a.name > b.name));
const directoryOf = perFile(customers => {
  const entries = customers.map(directoryEntryOf).sort(byName);
  return {
    current: entries.filter(({customer}) => !customer.deleted),
    archived: entries.filter(({customer}) => customer.deleted),
  };
});

/** The customers that `query` finds, by name: the current ones, or else the archived. */
export const findCustomers = (books, query, {archived = false} = {}) => {
  const matches = matcherFor(query);
  const directory = directoryOf(recordsIn(books, 'customer'));
  return directory[archived ? 'archived' : 'current']
    .filter(({key}) => matches(key))
    .map(({customer}) => customer);
};

export const hasCustomers = books => recordsIn(books, 'customer').length > 0;

/** Those added, or given a job, most lately: the likeliest to want another. */
export const recentCustomers = (books, count) => {
  const latest = [
    ...recordsIn(books, 'customer').slice(-count),
    ...recordsIn(books, 'job').slice(-count * 5),
  ].sort((a, b) => b.order - a.order);
  return [...new Set(latest.map(({id, customerId}) => customerId ?? id))]
    .map(id => recordIn(books, 'customer', id))
    .filter(customer => customer && !customer.deleted)
    .slice(0, count);
};

/** A customer already on the books with this phone number or email, or null. */
export const customerWithContact = (books, {phone, email}) => {
  const isSamePhone = phone && samePhoneAs(phone);
  return (
    recordsIn(books, 'customer').find(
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
export const customerEdits = (books, customer, changed) => {
  const follows = job =>
    job.siteAddress === '' ||
    (job.siteAddress === customer.address &&
      jobStatus(jobFileIn(books, job.id)) === 'enquiry');
  const moving = changed.address
    ? jobsOfCustomer(books, customer.id).filter(follows)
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
