// Prints a document's HTML to a PDF on the phone itself, so it needs no signal.
import {generatePDF} from 'react-native-html-to-pdf';
import {fileNameOf, PAPER_COLOUR} from '~core/documents';
import {shareableFrom} from './shareable';
import {withinTime} from '~utils/withinTime';

const PAPER_POINTS = {
  A4: {width: 595, height: 842},
  Letter: {width: 612, height: 792},
};

// iOS has no time limit of its own, and one hung job would block all the later ones.
const TIME_LIMIT_MS = 35000;

const print = async ({html, fileName, paper = 'A4'}) => {
  const {filePath} = await withinTime(
    generatePDF({
      html,
      fileName: 'document',
      ...PAPER_POINTS[paper],
      padding: 0,
      bgColor: PAPER_COLOUR,
      shouldPrintBackgrounds: true,
    }),
    TIME_LIMIT_MS,
    'The PDF took too long to make. Try again.',
  );
  return shareableFrom(
    filePath,
    fileNameOf(fileName, 'pdf'),
    'application/pdf',
  );
};

// One job at a time: Android refuses a second, and iOS would drop the first.
let lastJob = Promise.resolve();

/** Gives a file for `share`. `paper` is 'A4' or 'Letter'; the HTML sets its own margins. */
export const makePdf = request => {
  const job = lastJob.then(() => print(request));
  lastJob = job.catch(() => {});
  return job;
};
