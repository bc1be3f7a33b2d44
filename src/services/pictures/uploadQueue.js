// The pictures waiting to upload, by key. Logos and job photos upload independently, so
// that a document never waits behind a day's photos.

/**
 * @typedef {object} Upload
 * @property {string} mimeType
 * @property {boolean} isPhoto False for a logo.
 * @property {'pending' | 'failed'} state
 * @property {number} attempts
 * @property {string} [problem] The last error, in words for the user.
 * @property {number} [share] The fraction uploaded, if it is being sent in pieces.
 * @example {mimeType: 'image/jpeg', isPhoto: true, state: 'pending', attempts: 0}
 */

import {describeFailure, statusOf} from '../sync/apiClient';
import {createSerialQueue} from '../sync/serialQueue';
import {createRetryLoop} from '../sync/retryLoop';
import {isTimeOut} from '../sync/silence';

const MAX_ATTEMPTS = 5;
const REFUSALS = [400, 403, 404, 413, 415];
// An expired sign-in, a server restore or a rate limit stops the whole queue, and is not
// counted against any one picture.
const QUEUE_WIDE_STATUSES = [401, 410, 412, 429];

/**
 * `saved` is the store's `upload` section. `mayGo(key, upload)` says whether a picture can
 * be sent yet, and `post(key, upload, onProgress)` sends it.
 */
export const openUploadQueue = ({store, saved, mayGo, post, onChange}) => {
  let uploads = Object.fromEntries(saved);
  const inTurn = createSerialQueue();

  // `next` gets the current entry, and returns the new one, or undefined to delete it.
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

  // Progress is only updated in memory. It need not be stored, because the server knows it.
  const showProgress = (key, {done, total}) => {
    if (!isDue(key)) {
      throw new Error('The picture is no longer to be sent.');
    }
    const {share = 0, attempts} = uploads[key];
    const now = done / total;
    // Reset the attempts whenever the upload makes progress.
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
      if (QUEUE_WIDE_STATUSES.includes(statusOf(error))) {
        throw error;
      }
      // A time-out, lost signal, or the photo being deleted meanwhile does not
      // count as an attempt.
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
