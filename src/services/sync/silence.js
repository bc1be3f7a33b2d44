// Aborts a transfer after 15 s with no progress. There is no limit on its total time.
import axios, {AxiosError} from 'axios';

const SILENCE_MS = 15000;
// 8 kbit/s.
const SLOWEST_BYTES_PER_MS = 1;
// The server stops reading a request after this long.
const LONGEST_UPLOAD_MS = 300000;

const TIME_OUT_STATUSES = [408, 504];

/** Whether we, or a proxy, gave up waiting. */
export const isTimeOut = ({code, response}) =>
  code === AxiosError.ETIMEDOUT || TIME_OUT_STATUSES.includes(response?.status);

/**
 * Runs `transfer({signal, onMoved})`, which must stop when `signal` aborts.
 * `onMoved(extraMs)` restarts the 15 s timer. `outerSignal` can also abort it.
 */
export const untilSilent = async (transfer, outerSignal) => {
  const ending = new AbortController();
  const end = () => ending.abort();
  let timer;
  let isOver = false;
  const onMoved = (extraMs = 0) => {
    clearTimeout(timer);
    timer = isOver ? null : setTimeout(end, SILENCE_MS + extraMs);
  };
  outerSignal?.addEventListener('abort', end);
  onMoved();
  try {
    return await transfer({signal: ending.signal, onMoved});
  } catch (error) {
    throw ending.signal.aborted && !outerSignal?.aborted
      ? new AxiosError('The server went silent.', AxiosError.ETIMEDOUT)
      : error;
  } finally {
    isOver = true;
    clearTimeout(timer);
    outerSignal?.removeEventListener('abort', end);
  }
};

// Upload progress counts bytes handed to the operating system, which may take minutes to
// send them and reports nothing more. So allow extra time for the body, unless the request
// can be retried in smaller parts.
const uploadAllowanceMs = ({canShrink}, bytes) =>
  canShrink ? 0 : Math.min(bytes / SLOWEST_BYTES_PER_MS, LONGEST_UPLOAD_MS);

/** An axios adapter that watches each request of `adapter` for silence. */
export const watchingForSilence =
  (adapter = axios.defaults.adapter) =>
  config =>
    untilSilent(
      ({signal, onMoved}) =>
        axios.getAdapter(adapter)({
          ...config,
          signal,
          onUploadProgress: ({loaded}) =>
            onMoved(uploadAllowanceMs(config, loaded)),
          // Android gives no count for a gzipped reply, so any event will do.
          onDownloadProgress: () => onMoved(),
        }),
      config.signal,
    ).catch(error => {
      // Give the error the caller's original config, so that a retry does not reuse our
      // aborted signal.
      throw Object.assign(error, {config});
    });
