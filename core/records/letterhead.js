// The part of the business that is printed. A sent document keeps its own copy.
import * as z from 'zod';

import {withDefault} from './fields.js';
import {business} from './types/business.js';

const PRINTED = [
  'name',
  'legalName',
  'address',
  'contactLines',
  'vatNumber',
  'bankDetails',
  'logoKey',
  'brandColour',
  'layout',
  'logoOnColour',
  'paper',
  'signOff',
];

const COMPANY = ['companyNumber', 'registeredIn', 'registeredOffice'];

const pick = (source, names) =>
  Object.fromEntries(names.map(name => [name, source[name]]));

export const letterheadSchema = z.object({
  ...pick(business.fields, PRINTED),
  // The owner may have chosen one that only a later release can draw.
  layout: withDefault(z.string().max(30), business.defaults.layout),
  paper: withDefault(z.string().max(30), business.defaults.paper),
  ...Object.fromEntries(
    COMPANY.map(name => [name, z.string().max(500).optional()]),
  ),
});

/**
 * Company fields are included only for a company. The server identifies a saved letterhead
 * by a hash of this, which must not change for other businesses.
 */
export const letterheadOf = source =>
  pick(source, source.companyNumber ? [...PRINTED, ...COMPANY] : PRINTED);

const PLACES = {
  SC: 'Scotland',
  SO: 'Scotland',
  NI: 'Northern Ireland',
  NC: 'Northern Ireland',
};

/** The part of the UK that a company's number belongs to, or '' for a business elsewhere. */
export const placeOfRegistration = (companyNumber, currency) =>
  currency === 'GBP' && companyNumber.trim()
    ? (PLACES[companyNumber.trim().slice(0, 2).toUpperCase()] ??
      'England and Wales')
    : '';
