// Extras and omissions agreed after the quote, as an invoice holds and prints them.
import * as z from 'zod';

import {formatDay} from '../calendar/index.js';
import {VARIATIONS_ROOM} from '../pricing/rooms.js';
import {activeEvents} from '../records/events.js';
import {idField, optional, signedField} from '../records/fields.js';
import {lineSchema, MAX_LINES} from '../records/line.js';
import {variation as variationType} from '../records/types/variation.js';
import {materialsIn} from './amounts.js';

const {description, agreedOn, agreedBy} = variationType.fields;

export const variationsSchema = z
  .array(
    z.object({
      id: idField,
      description,
      agreedOn: optional(agreedOn),
      agreedBy: optional(agreedBy),
      amount: signedField,
    }),
  )
  .max(MAX_LINES)
  .default([]);

export const signedVariation = ({
  price,
  isOmission,
  materialsCost,
  supplies,
  ...agreed
}) => {
  const sign = isOmission ? -1 : 1;
  return {
    ...agreed,
    amount: sign * price,
    materials: sign * (materialsCost ?? materialsIn(supplies)),
  };
};

export const variationsOn = jobRecords =>
  activeEvents(jobRecords, 'variations').map(signedVariation);

export const agreementInWords = variation =>
  variation.agreedOn
    ? `Agreed by ${variation.agreedBy} on ${formatDay(variation.agreedOn)}`
    : '';

export const takingBackInWords = ({amount}) =>
  `${amount < 0 ? 'The work goes back on' : 'It comes off'} the job’s price. An invoice or credit note already sent stays as it is.`;

export const lineOfVariation = variation =>
  lineSchema.parse({
    id: variation.id,
    description: `${variation.amount < 0 ? 'Omitted: ' : ''}${variation.description}\n${agreementInWords(variation)}`,
    unit: 'each',
    unitPrice: variation.amount,
    room: VARIATIONS_ROOM,
  });
