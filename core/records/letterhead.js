// The part of the business that is printed. A sent document keeps its own copy.
import * as z from 'zod';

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

export const letterheadSchema = z.object(pickPrinted(business.fields));

export const letterheadOf = pickPrinted;
