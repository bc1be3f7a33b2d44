// The owner's export: a zip that is streamed, so photos are never all in memory.
import {Readable} from 'node:stream';
import {finished} from 'node:stream/promises';
import yazl from 'yazl';
import {dayAt} from '../../core/calendar/index.js';
import {businessIn, RECORD_TYPES, recordsIn} from '../../core/records/index.js';
import {picturesOf} from '../photos/pictureFiles.js';
import {RecordReader} from '../records/reader.js';
import {jobFolderNames, plainName} from './names.js';
import {invoicesCsv, paymentsCsv} from './spreadsheets.js';

const recordsJson = recordIndex =>
  JSON.stringify(
    Object.fromEntries(
      Object.keys(RECORD_TYPES).map(type => [
        type,
        recordsIn(recordIndex, type),
      ]),
    ),
    null,
    1,
  );

// An entry cannot be removed from a streamed zip, so each photo is read before its entry is
// added. One that has been deleted by then is left out.
const addPhotos = async (zip, pictures, recordIndex) => {
  const photos = recordsIn(recordIndex, 'photo');
  const folders = jobFolderNames(
    recordIndex,
    photos.map(({jobId}) => jobId),
  );
  for (const [at, {jobId, kind, storageKey}] of photos.entries()) {
    const photo = await pictures.read(storageKey, 'photo');
    if (photo) {
      const name = `photos/${folders.get(jobId)}/${at + 1} ${kind} ${plainName(storageKey)}.jpg`;
      const stream = Readable.from(photo.bytes);
      zip.addReadStream(stream, name, {compress: false});
      // Waiting here reads photos only as fast as they are downloaded.
      await finished(stream);
    }
  }
};

const addLogos = async (zip, pictures, recordIndex) => {
  const sent = [
    ...recordsIn(recordIndex, 'quote'),
    ...recordsIn(recordIndex, 'invoice'),
  ];
  const letterheads = [
    businessIn(recordIndex),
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
  const reader = new RecordReader(db, businessId);
  await reader.loadWhere(rows => rows.where('removed', '=', 0));
  const {recordIndex} = reader;
  const today = dayAt(Date.now(), businessIn(recordIndex).timeZone);
  const pictures = picturesOf(settings.dataDir, businessId);

  const zip = new yazl.ZipFile();
  const fail = error => zip.outputStream.destroy(error);
  zip.on('error', fail);
  zip.addBuffer(Buffer.from(invoicesCsv(recordIndex, today)), 'invoices.csv');
  zip.addBuffer(Buffer.from(paymentsCsv(recordIndex)), 'payments.csv');
  zip.addBuffer(Buffer.from(recordsJson(recordIndex)), 'records.json');
  await addLogos(zip, pictures, recordIndex);
  addPhotos(zip, pictures, recordIndex).then(() => zip.end(), fail);
  return {stream: zip.outputStream, fileName: `Business export ${today}.zip`};
};
