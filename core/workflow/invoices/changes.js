// Extras and omissions agreed after the quote, as an invoice holds and prints them.
import * as z from 'zod';

import {formatDay} from '../../calendar/index.js';
import {idField, optional, signedField} from '../../records/fields.js';
import {lineSchema, MAX_LINES} from '../../records/line.js';
import {variation} from '../../records/types/variation.js';
import {CHANGES_ROOM} from '../../pricing/rooms.js';
import {standingFacts} from '../facts.js';
import {materialsIn} from './amounts.js';

const {description, agreedOn, agreedBy} = variation.fields;

export const changesSchema = z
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

export const changeOf = ({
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

export const changesOn = file =>
  standingFacts(file, 'variations').map(changeOf);

export const agreementInWords = change =>
  change.agreedOn
    ? `Agreed by ${change.agreedBy} on ${formatDay(change.agreedOn)}`
    : '';

export const takingBackInWords = ({amount}) =>
  `${amount < 0 ? 'The work goes back on' : 'It comes off'} the job’s price. An invoice or credit note already sent stays as it is.`;

export const lineOfChange = change =>
  lineSchema.parse({
    id: change.id,
    description: `${change.amount < 0 ? 'Omitted: ' : ''}${change.description}\n${agreementInWords(change)}`,
    unit: 'each',
    unitPrice: change.amount,
    room: CHANGES_ROOM,
  });
