// A browser cannot write a PDF, so the server prints it. Failing that, the print dialog can save one.
import {fileNameOf} from '~core/documents';

let frame;

const openPrintDialog = async html => {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), {
    className: 'printing',
    title: 'Document to print',
    sandbox: 'allow-same-origin allow-modals',
    srcdoc: html,
  });
  await new Promise(resolve => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await frame.contentDocument.fonts.ready;
  frame.contentWindow.print();
};

/** Gives a file for `share`, or null where the print dialog took over. */
export const makePdf = async ({html, fileName, serverPdf}) => {
  try {
    return new File([await serverPdf()], fileNameOf(fileName, 'pdf'), {
      type: 'application/pdf',
    });
  } catch {
    await openPrintDialog(html);
    return null;
  }
};
