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

const pickPrinted = source =>
  Object.fromEntries(PRINTED.map(name => [name, source[name]]));

export const letterheadSchema = z.object({
  ...pickPrinted(business.fields),
  // The owner may have chosen one that only a later release can draw.
  layout: withDefault(z.string().max(30), business.defaults.layout),
  paper: withDefault(z.string().max(30), business.defaults.paper),
});

export const letterheadOf = pickPrinted;
