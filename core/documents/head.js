// What every layout says at the top and foot of a document, as plain text.
import {formatMoney} from '../money/index.js';
import {shortened, tidyLines} from './type/measure.js';

const PICTURE = /^data:image\/(png|jpeg|webp);base64,/;
// Past this many characters the contact details are set as text under the opening.
const MOST_IN_LETTERHEAD = 320;

const MARKS = {billed: 'invoiced'};

const initialsOf = name =>
  (name.match(/[^\s&+'"“‘(<[.,-]\S*/g) ?? [])
    .slice(0, 2)
    .map(word => [...word][0].toUpperCase())
    .join('');

/** "Quote Q-0001", or "Draft quote" until it has a number. */
export const referenceOf = ({title, number}) =>
  number === null
    ? `Draft ${title.replace(/^[A-Z](?![A-Z])/, first => first.toLowerCase())}`
    : [title, number].filter(Boolean).join(' ');

export const headlineRowOf = totalRows =>
  totalRows.filter(({strong}) => strong).pop();

const registrationOf = ({
  companyNumber,
  registeredIn,
  registeredOffice,
  address,
}) => {
  const office = tidyLines(registeredOffice || address, 1);
  return companyNumber
    ? `Registered${registeredIn ? ` in ${registeredIn}` : ''}, company no. ${companyNumber}.${office && ` Registered office: ${office}`}`
    : '';
};

export const headOf = (printable, logo) => {
  const {business, currency} = printable.document;
  const name = tidyLines(business.name, 1);
  const reference = referenceOf(printable);
  const headline = headlineRowOf(printable.totalRows);
  const legalName = tidyLines(business.legalName, 1);
  const address = tidyLines(business.address, 6);
  const contact = tidyLines(business.contactLines.join('\n'), 6);
  const fits = (name + address + contact).length <= MOST_IN_LETTERHEAD;
  const registration = registrationOf(business);
  const fitsFoot = registration.length <= MOST_IN_LETTERHEAD;
  return {
    name,
    shortName: shortened(name),
    initials: initialsOf(name),
    logo: PICTURE.test(logo ?? '') ? logo : null,
    logoOnColour: business.logoOnColour,
    address: fits ? address : '',
    contact: fits ? contact : '',
    overflow: [!fits && address, !fits && contact, !fitsFoot && registration]
      .filter(Boolean)
      .join('\n'),
    title: printable.title,
    number: printable.number === null ? 'Draft' : printable.number,
    reference,
    facts: printable.facts,
    headline: headline && {
      label: headline.label,
      amount: formatMoney(headline.amount, currency),
    },
    registration: fitsFoot ? registration : '',
    smallPrint: [
      printable.outcome
        ? `${reference} (${MARKS[printable.outcome.status] ?? printable.outcome.status})`
        : reference,
      legalName && legalName !== name
        ? `${legalName}, trading as ${name}`
        : name,
      business.vatNumber && `VAT no. ${business.vatNumber}`,
    ]
      .filter(Boolean)
      .join(' · '),
  };
};
