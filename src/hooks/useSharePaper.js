// A receipt or an agreed change, as a PDF with its message.
import {printableFor} from '~core';
import {share} from '~native/share';
import {notify} from '~utils/notify';
import {useLatestBooks} from './useBooks';
import {useDocumentFile} from './useDocumentFile';
import {byHandWords} from './useSharing';
import {todayIn} from './useToday';

export const useSharePaper = () => {
  const latestBooks = useLatestBooks();
  const makeFile = useDocumentFile();
  return async (type, id) => {
    const books = latestBooks();
    const {title, message, document} = printableFor(
      books,
      type,
      id,
      todayIn(books),
    );
    const subject = `${title} from ${document.business.name}`;
    try {
      const file = await makeFile(type, id);
      const {byHand} = file ? await share({file, message, subject}) : {};
      if (byHand) {
        notify(byHandWords({file, message}), {tone: 'success'});
      }
    } catch {
      notify(`The ${title.toLowerCase()} was not shared. Try again.`, {
        tone: 'error',
      });
    }
  };
};
