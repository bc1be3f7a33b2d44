import {activity} from './activity.js';
import {area} from './area.js';
import {business} from './business.js';
import {combination} from './combination.js';
import {customer} from './customer.js';
import {decision} from './decision.js';
import {invoice} from './invoice.js';
import {job} from './job.js';
import {labourRate} from './labourRate.js';
import {material} from './material.js';
import {member} from './member.js';
import {move} from './move.js';
import {payment, paymentCheck} from './payment.js';
import {photo} from './photo.js';
import {quote} from './quote.js';
import {undo} from './undo.js';
import {variation} from './variation.js';

export const RECORD_TYPES = {
  activity,
  area,
  business,
  combination,
  customer,
  decision,
  invoice,
  job,
  labourRate,
  material,
  member,
  move,
  payment,
  paymentCheck,
  photo,
  quote,
  undo,
  variation,
};
