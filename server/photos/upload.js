import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {
  firstProblem,
  idField,
  recordIn,
  updateOf,
} from '../../core/records/index.js';
import {Refusal} from '../errors.js';
import {LIMITS, MEGABYTE} from '../limits.js';
import {RecordReader} from '../records/reader.js';
import {writeRecords} from '../records/writer.js';
import {picturesOf} from './pictureFiles.js';
import {prepareLogo, preparePhoto} from './pictures.js';

export const sizeField = z.coerce.number().int().positive();

// The photo record's own rules check `kind` and `takenAt`.
const uploadFields = z.object({
  id: idField.default(() => randomUUID()),
  jobId: idField.optional(),
  kind: z.string().optional(),
  takenAt: z.string().optional(),
  size: sizeField.optional(),
});

// A browser calls a nameless file "blob", and the app names one by its id. Neither means anything to a user.
const nameOf = ({filename}, id) =>
  !filename || filename === 'blob' || filename.startsWith(`${id}.`)
    ? 'The file'
    : filename.slice(0, 100);

const tooLarge = name =>
  new Refusal(
    413,
    `${name} is too large. The limit is ${LIMITS.pictureBytes / MEGABYTE} MB.`,
    {field: 'file'},
  );

const readParts = async request => {
  const form = {fields: new Map()};
  for await (const part of request.parts({throwFileSizeLimit: false})) {
    if (part.type === 'file') {
      const bytes = await part.toBuffer();
      const name = nameOf(part, form.fields.get('id'));
      form.file = {bytes, name, isCutShort: part.file.truncated};
    } else if (part.value !== '') {
      form.fields.set(part.fieldname, part.value);
    }
  }
  return form;
};

const readForm = async request => {
  const {fields, file} = await readParts(request).catch(() => {
    throw new Refusal(
      400,
      'Send a multipart form with a few short fields and one file.',
    );
  });
  if (!file && !fields.has('size')) {
    throw new Refusal(400, 'file: Attach a picture.', {field: 'file'});
  }
  if (file?.isCutShort) {
    throw tooLarge(file.name);
  }
  const {data, error} = uploadFields.safeParse(Object.fromEntries(fields));
  if (error) {
    throw new Refusal(400, firstProblem(error));
  }
  return {...data, file};
};

/** Tells other phones that a photo's file can be fetched. */
export const markUploaded = (writer, id) => {
  const photo = recordIn(writer.recordIndex, 'photo', id);
  if (photo.uploadState !== 'uploaded') {
    writer.stage([updateOf('photo', {...photo, uploadState: 'uploaded'})]);
  }
};

/** Makes the photo's record, unless a phone has. Gives false if it was since removed. */
const storePhotoRecord = async (writer, role, {id, file, size, ...fields}) => {
  await writer.load([{type: 'photo', id}]);
  if (writer.stored('photo', id)?.removed) {
    return false;
  }
  if (!recordIn(writer.recordIndex, 'photo', id)) {
    await writer.commit(
      [{type: 'photo', recordId: id, fields: {...fields, storageKey: id}}],
      role,
    );
  }
  markUploaded(writer, id);
  return true;
};

/** Whether there is no need for the file: it is stored, or its photo has been removed. */
const isUnneeded = async (reader, pictures, id) => {
  await reader.load([{type: 'photo', id}]);
  return (
    reader.stored('photo', id)?.removed ||
    (await pictures.has(id, 'photo')) ||
    pictures.has(id, 'logo')
  );
};

/** Gives how many bytes of the picture the server now has. */
export const receivePiece = async (
  app,
  {caller, params: {id}, query, body},
) => {
  const {businessId, userId} = caller;
  const {offset, size} = query;
  if (size > LIMITS.pictureBytes) {
    throw tooLarge('The file');
  }
  if (!Buffer.isBuffer(body) || offset + body.length > size) {
    throw new Refusal(
      400,
      'Send a piece as application/octet-stream, ending within the size.',
    );
  }
  const pictures = picturesOf(app.settings.dataDir, businessId);
  const received = await writeRecords(app.db, businessId, async writer =>
    (await isUnneeded(writer, pictures, id))
      ? size
      : pictures.pieces.add({id, userId, size}, offset, body),
  );
  return {received};
};

/** The picture that came in pieces, or null where an earlier request has dealt with it. */
const joinPieces = async (app, {businessId, userId}, {id, size}) => {
  const pictures = picturesOf(app.settings.dataDir, businessId);
  const bytes = await pictures.pieces.read({id, userId, size});
  if (bytes) {
    return {bytes, name: 'The file'};
  }
  if (await isUnneeded(new RecordReader(app.db, businessId), pictures, id)) {
    return null;
  }
  throw new Refusal(
    409,
    'Some of that picture has not arrived. Send it again.',
  );
};

export const receiveUpload = async (app, request) => {
  const {businessId, role} = request.caller;
  const pictures = picturesOf(app.settings.dataDir, businessId);
  const form = await readForm(request);
  if (!form.jobId && role !== 'owner') {
    throw new Refusal(403, 'Not allowed: only the owner can change the logo.');
  }
  const file = form.file ?? (await joinPieces(app, request.caller, form));
  if (file) {
    const files = await (form.jobId ? preparePhoto : prepareLogo)(file);
    await writeRecords(app.db, businessId, async writer => {
      if (!form.jobId || (await storePhotoRecord(writer, role, form))) {
        await pictures.keep(form.id, files);
      }
    });
    await pictures.pieces.drop([form.id]);
  }
  return {id: form.id, storageKey: form.id};
};
