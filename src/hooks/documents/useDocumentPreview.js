// What will be sent, as the PDF's pages or as the customer's page.
import {useMemo, useState} from 'react';
import {printableFor, referenceOf} from '~core/documents';
import {useRecordIndex} from '~hooks/records/useRecordIndex';
import {useToday} from '~hooks/records/useToday';
import {share} from '~native/share';
import {notify} from '~utils/notify';
import {useDocumentFile} from './useDocumentFile';
import {useDocumentHtml} from './useDocumentHtml';

export const useDocumentPreview = (type, id) => {
  const recordIndex = useRecordIndex();
  const today = useToday();
  const makeFile = useDocumentFile();
  const [medium, setMedium] = useState('print');
  const printable = useMemo(
    () => printableFor(recordIndex, type, id, today),
    [recordIndex, type, id, today],
  );
  const reference = printable && referenceOf(printable);

  const sharePdf = async () => {
    try {
      const file = await makeFile(type, id);
      if (file) {
        await share({file, subject: reference});
      }
    } catch {
      notify('The PDF could not be made.', {
        tone: 'error',
        action: {label: 'Try again', onPress: sharePdf},
      });
    }
  };

  return {
    printable,
    reference,
    medium,
    setMedium,
    sharePdf,
    ...useDocumentHtml(printable, medium),
  };
};
