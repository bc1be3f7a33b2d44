// The pictures that the server lacks, by key: `{mimeType, isPhoto, state, attempts, problem}`,
// with the `share` that has gone of one that goes in pieces.
// Logos and job photos go in separate lanes, so that a document never waits behind a day's photos.
import {describeFailure, statusOf} from '../sync/apiClient';
import {createTurns} from '../sync/inTurn';
import {createRetryLoop} from '../sync/retryLoop';
import {isTimeOut} from '../sync/silence';

const MAX_ATTEMPTS = 5;
const REFUSALS = [400, 403, 404, 413, 415];
// A lapsed sign-in, a restore and a rate limit stop every picture, and are the fault of none.
const STOPPAGES = [401, 410, 412, 429];

/** `saved` is the store's `upload` section. `mayGo(key, upload)` holds a picture back, and `post(key, upload, onProgress)` sends it. */
export const openUploadQueue = ({store, saved, mayGo, post, onChange}) => {
  let uploads = Object.fromEntries(saved);
  const inTurn = createTurns();

  // `next` gets the entry as it then stands, and gives its successor or nothing.
  const update = (key, next) =>
    inTurn(async () => {
      const before = uploads[key];
      const after = next(before);
      if (after !== before) {
        await (after
          ? store.write([[`upload/${key}`, after]])
          : store.remove([`upload/${key}`]));
        uploads = {...uploads, [key]: after};
        if (!after) {
          delete uploads[key];
        }
        onChange();
      }
    });
  const drop = key => update(key, () => undefined);

  const afterFailure = (upload, error) => {
    const attempts = upload.attempts + 1;
    // A logo has no retry button, so it keeps trying.
    const hasFailed =
      REFUSALS.includes(statusOf(error)) ||
      (upload.isPhoto && attempts >= MAX_ATTEMPTS);
    const state = hasFailed ? 'failed' : 'pending';
    return {...upload, attempts, state, problem: describeFailure(error)};
  };

  const isDue = key =>
    uploads[key]?.state === 'pending' && mayGo(key, uploads[key]);

  // The share is stored with the next failure, if there is one. The server knows it anyway.
  const showProgress = (key, {done, total}) => {
    if (!isDue(key)) {
      throw new Error('The picture is no longer to be sent.');
    }
    const {share = 0, attempts} = uploads[key];
    const now = done / total;
    // A picture that is getting further has used up no tries.
    const upload = {
      ...uploads[key],
      share: now,
      attempts: now > share ? 0 : attempts,
    };
    uploads = {...uploads, [key]: upload};
    onChange();
  };

  const send = async key => {
    try {
      await post(key, uploads[key], progress => showProgress(key, progress));
      await drop(key);
    } catch (error) {
      if (STOPPAGES.includes(statusOf(error))) {
        throw error;
      }
      // A time-out, losing the signal, or deleting the photo on the way uses up no attempt.
      await update(key, upload =>
        isDue(key) && !isTimeOut(error) ? afterFailure(upload, error) : upload,
      );
    }
  };

  const lane = isPhoto =>
    createRetryLoop(async () => {
      const keys = Object.keys(uploads).filter(
        key => uploads[key].isPhoto === isPhoto,
      );
      for (const key of keys) {
        if (isDue(key)) {
          await send(key);
        }
      }
      if (keys.some(isDue)) {
        throw new Error('Some pictures are still to go.');
      }
    });

  const fresh = {attempts: 0, state: 'pending'};
  return {
    logos: lane(false),
    photos: lane(true),
    all: () => uploads,
    add: (key, upload) => update(key, () => ({...upload, ...fresh})),
    retry: key => update(key, upload => upload && {...upload, ...fresh}),
    drop,
  };
};
