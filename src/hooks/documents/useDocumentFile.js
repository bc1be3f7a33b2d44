// A quote, an invoice or a shorter document as a PDF, ready for the share sheet.
import {useCallback} from 'react';
import {documentFileName, documentHtml, printableFor} from '~core/documents';
import {useLatestIndex} from '~hooks/records/useRecordIndex';
import {todayIn} from '~hooks/records/useToday';
import {useWorkspace} from '~hooks/records/useWorkspace';
import {makePdf} from '~native/pdf';

/**
 * Gives `makeFile(type, id)`, which reads the record index when it is called and throws
 * if no PDF can be made. It gives null where a browser's print dialog took over.
 */
export const useDocumentFile = () => {
  const latestIndex = useLatestIndex();
  const workspace = useWorkspace();
  return useCallback(
    async (type, id) => {
      const {api, pictures, sync} = workspace();
      const recordIndex = latestIndex();
      const printable = printableFor(
        recordIndex,
        type,
        id,
        todayIn(recordIndex),
      );
      const {logoKey, paper} = printable.document.business;
      // A logo that has not reached this phone must not hold a quote back.
      const logo =
        logoKey && (await pictures.dataUriOf(logoKey).catch(() => null));

      const serverPdf = async () => {
        // The server prints its own records, so it must have all of ours.
        if (!api || !(await sync())) {
          throw new Error('The server is out of reach.');
        }
        const path = `/${type}s/${id}/pdf`;
        return (await api.get(path, {responseType: 'arraybuffer'})).data;
      };

      return makePdf({
        html: documentHtml(printable, {logo}),
        fileName: documentFileName(printable),
        paper,
        serverPdf,
      });
    },
    [latestIndex, workspace],
  );
};
