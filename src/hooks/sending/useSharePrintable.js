// A receipt or an agreed change, as a PDF with its message.
import {printableFor} from '~core/documents';
import {useDocumentFile} from '~hooks/documents/useDocumentFile';
import {useLatestIndex} from '~hooks/records/useRecordIndex';
import {todayIn} from '~hooks/records/useToday';
import {share} from '~native/share';
import {notify} from '~utils/notify';
import {manualShareText} from './useSharing';

export const useSharePrintable = () => {
  const latestIndex = useLatestIndex();
  const makeFile = useDocumentFile();
  return async (type, id) => {
    const recordIndex = latestIndex();
    const {title, message, document} = printableFor(
      recordIndex,
      type,
      id,
      todayIn(recordIndex),
    );
    const subject = `${title} from ${document.business.name}`;
    try {
      const file = await makeFile(type, id);
      const {byHand} = file ? await share({file, message, subject}) : {};
      if (byHand) {
        notify(manualShareText({file, message}), {tone: 'success'});
      }
    } catch {
      notify(`The ${title.toLowerCase()} was not shared. Try again.`, {
        tone: 'error',
      });
    }
  };
};
