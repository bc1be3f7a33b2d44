// Takes the customer's form, and records their decision.
import {randomUUID} from 'node:crypto';
import {
  answerProblem,
  decisionEdit,
  onlineStatusOf,
} from '../../core/quotes/index.js';
import {RECORD_TYPES} from '../../core/records/index.js';
import {commitSigned} from '../records/signedRecords.js';
import {writeRecords} from '../records/writer.js';
import {linkedDocumentIn} from './linkedDocument.js';
import {wasTotalShown} from './runningTotal.js';

const OUTCOMES = {accept: 'accepted', review: 'accepted', decline: 'declined'};

// The form names an extra by its index, so that the page reveals no record's id.
const answerIn = ({choice, name, reason, extra, earlyStart}, quote) => {
  const ticked = [extra].flat();
  return {
    outcome: OUTCOMES[choice],
    via: 'link',
    by: name,
    reason,
    asksEarlyStart: Boolean(earlyStart && quote.frozen.cancellationNotice),
    extraIds: quote.lines
      .filter(line => line.optional)
      .filter((line, at) => ticked.includes(String(at)))
      .map(({id}) => id),
  };
};

const lengthProblem = answer => {
  for (const field of ['by', 'reason']) {
    const {error} = RECORD_TYPES.decision.fields[field].safeParse(
      answer[field],
    );
    if (error) {
      return {field, message: error.issues[0].message};
    }
  }
  return null;
};

/**
 * Gives `{linked}` with one of `isTaken`, `isTooLate`, or the `answer` to show again with its
 * `problem` or `isTotalUnseen`. The quote's status is checked with the business locked, so a
 * revision or a second answer cannot arrive in between.
 */
export const recordAnswer = (app, link, form) =>
  writeRecords(app.db, link.businessId, async writer => {
    await writer.loadJobOf(link.type, link.recordId);
    const linked = linkedDocumentIn(writer.recordIndex, link);
    const {type, jobRecords, record, today} = linked;
    const answer = answerIn(form, record);
    const status =
      type === 'quote' && onlineStatusOf(jobRecords, record, today);
    if (status !== 'sent') {
      // Repeating the answer that is already recorded counts as success.
      return {linked, isTaken: status === answer.outcome, isTooLate: true};
    }
    const problem = lengthProblem(answer) ?? answerProblem(record, answer);
    if (problem || !answer.outcome) {
      return {linked, answer, problem};
    }
    if (
      answer.outcome === 'accepted' &&
      !wasTotalShown(linked.printable.document, answer.extraIds, form)
    ) {
      return {linked, answer, isTotalUnseen: true};
    }
    const ticks = answer.outcome === 'declined' && {
      extraIds: [],
      asksEarlyStart: false,
    };
    await commitSigned(
      app,
      writer,
      decisionEdit(record, {...answer, ...ticks}, randomUUID()),
    );
    return {linked, isTaken: true};
  });
