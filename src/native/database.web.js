// An IndexedDB database that is opened again after the browser has closed it, as Safari
// does to a page left in the background, and any browser when its data is cleared.
import {openDB} from 'idb';
import {withinTime} from '~utils/withinTime';

// Opening can hang for ever in Safari.
const OPEN_MS = 20000;

// The browser does not always fire a close event, so detect it from these errors on the next use.
const CLOSED = ['InvalidStateError', 'UnknownError', 'AbortError'];

/** `create(db)` fills a new database. Gives `use(work)`; `work(db)` must be safe to run twice. */
export const openDatabase = (name, create) => {
  let connection = null;

  const connect = () =>
    withinTime(
      openDB(name, 1, {
        upgrade: create,
        // Close when asked, or deleting the database elsewhere would block until this page closed.
        blocking: (_, __, event) => event.target.close(),
      }),
      OPEN_MS,
      'The browser did not open its storage.',
    ).catch(error => {
      connection = null;
      throw error;
    });

  return async work => {
    const used = (connection ??= connect());
    const db = await used;
    try {
      return await work(db);
    } catch (error) {
      if (!CLOSED.includes(error.name)) {
        throw error;
      }
      db.close();
      if (connection === used) {
        connection = null;
      }
      return work(await (connection ??= connect()));
    }
  };
};
