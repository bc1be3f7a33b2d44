// Sends a picture: whole where that is quick, and otherwise in pieces that the server keeps,
// so that a broken connection or a restart costs one piece.
import {fileBytes, uploadPart} from '~native/files';
import {requireOurs} from '../sync/apiClient';
import {createPace} from '../sync/pace';

const PIECE_BYTES = {least: 4000, first: 16000, most: 4000000};

export const createPictureUpload = ({api, signal}) => {
  const pace = createPace(PIECE_BYTES);
  // The bytes that the server has of each picture, by key. The reply to any piece
  // corrects a wrong value.
  const offsets = new Map();

  const sendPiece = async (key, bytes, offset) => {
    const piece = bytes.slice(offset, offset + pace.size());
    const {data} = await pace.timed(
      () =>
        api.patch(`/photos/${key}`, piece, {
          signal,
          canShrink: true,
          params: {offset, size: bytes.byteLength},
          headers: {'Content-Type': 'application/octet-stream'},
        }),
      () => piece.byteLength,
    );
    requireOurs(Number.isInteger(data?.received));
    return data.received;
  };

  const sendPieces = async (key, bytes, onProgress) => {
    const total = bytes.byteLength;
    for (let done = offsets.get(key) ?? 0; done < total;) {
      onProgress({done, total});
      done = await sendPiece(key, bytes, done);
      offsets.set(key, done);
    }
    offsets.delete(key);
  };

  return async (key, name, {mimeType, fields, since, onProgress}) => {
    const form = new FormData();
    Object.entries({id: key, ...fields}).forEach(
      ([field, value]) => value && form.append(field, value),
    );
    const post = settings =>
      api.post('/photos', form, {signal, params: {since}, ...settings});

    const bytes = await fileBytes(name);
    let reply;
    if (bytes.byteLength <= pace.size() && !offsets.has(key)) {
      form.append('file', await uploadPart(name, mimeType));
      reply = await pace.timed(
        () => post({canShrink: true}),
        () => bytes.byteLength,
      );
    } else {
      await sendPieces(key, bytes, onProgress);
      form.append('size', String(bytes.byteLength));
      reply = await post();
    }
    requireOurs(reply.data?.storageKey === key);
  };
};
