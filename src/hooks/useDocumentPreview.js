// What will be sent, as the PDF's pages or as the customer's page.
import {useMemo, useState} from 'react';
import {printableFor, referenceOf} from '~core';
import {share} from '~native/share';
import {notify} from '~utils/notify';
import {useBooks} from './useBooks';
import {useDocumentFile} from './useDocumentFile';
import {useDocumentHtml} from './useDocumentHtml';
import {useToday} from './useToday';

export const useDocumentPreview = (type, id) => {
  const books = useBooks();
  const today = useToday();
  const makeFile = useDocumentFile();
  const [medium, setMedium] = useState('print');
  const printable = useMemo(
    () => printableFor(books, type, id, today),
    [books, type, id, today],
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
