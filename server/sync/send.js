import {applySend, businessIn, dayAt} from '../../core/index.js';
import {withSavedLetterhead} from '../records/letterheads.js';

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
    writer.take(outcome.updates);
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
