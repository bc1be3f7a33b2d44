import {dayAt} from '../../core/calendar/index.js';
import {businessIn} from '../../core/records/index.js';
import {applySend} from '../../core/sending/index.js';
import {withSavedLetterhead} from '../records/letterheads.js';

// Raising a number counter does not count as editing the business, so after a restore an owner's
// copy can still be the newer one.
const dated = (writer, update) =>
  update.type === 'business'
    ? {...update, asOf: writer.stored('business', update.id).asOf}
    : update;

/**
 * Runs core's rule for one send, `{id?, type, recordId, number?, document?}`, and stores the
 * customer's link if it made one. `context` overrides the writer's. Gives core's outcome.
 */
export const sendDocument = async (writer, send, {token, ...context}) => {
  const {type, recordId, number} = send;
  await writer.loadJobOf(type, recordId);
  if (number) {
    await writer.loadWhere(rows => rows.where('number', '=', number));
  }
  const document =
    send.document && (await withSavedLetterhead(writer, send.document));
  const outcome = applySend(
    writer.recordIndex,
    {...send, document},
    {
      ...writer.contextFor(context.role),
      today: dayAt(writer.now, businessIn(writer.recordIndex).timeZone),
      ...context,
    },
  );
  if (outcome.updates.length > 0) {
    writer.stage(outcome.updates.map(update => dated(writer, update)));
    await writer.db
      .insertInto('links')
      .values({
        token,
        businessId: writer.businessId,
        type,
        recordId: outcome.reply.recordId,
      })
      .execute();
  }
  return outcome;
};
