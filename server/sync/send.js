import {applySend, businessIn, dayAt} from '../../core/index.js';
import {withSavedLetterhead} from '../records/letterheads.js';

// Moving a counter on is no edit of the business, so an owner's copy can still be newer.
const dated = (writer, update) =>
  update.type === 'business'
    ? {...update, asOf: writer.stored('business', update.id).asOf}
    : update;

/**
 * Runs core's rule for one send, `{id?, type, recordId, number?, document?}`, and files
 * the link if it made one. `context` is laid over the writer's. Gives core's outcome.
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
    writer.books,
    {...send, document},
    {
      ...writer.contextFor(context.role),
      today: dayAt(writer.now, businessIn(writer.books).timeZone),
      ...context,
    },
  );
  if (outcome.updates.length > 0) {
    writer.take(outcome.updates.map(update => dated(writer, update)));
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
