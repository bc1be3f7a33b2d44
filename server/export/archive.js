// The owner's export: a zip that is streamed, so photos are never all in memory.
import yazl from 'yazl';
import {
  businessIn,
  dayAt,
  RECORD_TYPES,
  recordIn,
  recordsIn,
} from '../../core/index.js';
import {picturesOf} from '../photos/pictureFiles.js';
import {BooksReader} from '../records/reader.js';
import {invoicesCsv, paymentsCsv} from './spreadsheets.js';

/** Text that is safe as part of a file's name on any system. */
const plainName = text =>
  text
    .replace(/[^\p{L}\p{N}-]+/gu, ' ')
    .slice(0, 50)
    .trim();

const recordsJson = books =>
  JSON.stringify(
    Object.fromEntries(
      Object.keys(RECORD_TYPES).map(type => [type, recordsIn(books, type)]),
    ),
    null,
    1,
  );

const addPhotos = async (zip, pictures, books) => {
  for (const [at, {jobId, kind, storageKey}] of recordsIn(
    books,
    'photo',
  ).entries()) {
    if (await pictures.has(storageKey, 'photo')) {
      const folder = plainName(recordIn(books, 'job', jobId).title) || 'Job';
      const name = `photos/${folder}/${at + 1} ${kind} ${plainName(storageKey)}.jpg`;
      zip.addFile(pictures.pathOf(storageKey, 'photo'), name, {
        compress: false,
      });
    }
  }
};

const addLogos = async (zip, pictures, books) => {
  const sent = [...recordsIn(books, 'quote'), ...recordsIn(books, 'invoice')];
  const letterheads = [
    businessIn(books),
    ...sent.map(({frozen}) => frozen?.business),
  ];
  const keys = new Set(
    letterheads.map(letterhead => letterhead?.logoKey).filter(Boolean),
  );
  for (const key of keys) {
    const logo = await pictures.read(key, 'logo');
    if (logo) {
      zip.addBuffer(
        logo.bytes,
        `logos/${plainName(key)}.${logo.mimeType.split('/')[1]}`,
      );
    }
  }
};

export const exportOf = async ({db, settings}, businessId) => {
  const reader = new BooksReader(db, businessId);
  await reader.loadWhere(rows => rows.where('removed', '=', 0));
  const {books} = reader;
  const today = dayAt(Date.now(), businessIn(books).timeZone);
  const pictures = picturesOf(settings.dataDir, businessId);

  const zip = new yazl.ZipFile();
  zip.on('error', error => zip.outputStream.destroy(error));
  zip.addBuffer(Buffer.from(invoicesCsv(books, today)), 'invoices.csv');
  zip.addBuffer(Buffer.from(paymentsCsv(books)), 'payments.csv');
  zip.addBuffer(Buffer.from(recordsJson(books)), 'records.json');
  await addLogos(zip, pictures, books);
  await addPhotos(zip, pictures, books);
  zip.end();
  return {stream: zip.outputStream, fileName: `Business export ${today}.zip`};
};
