import {useKept} from '~hooks/useKept';

/**
 * Work on an area, or on the job's next one, that this device keeps until it is
 * saved: `{draft, from, base}`, where `from` and `base` are what it started from.
 */
export const useUnsavedSketch = (jobId, areaId) =>
  useKept(`sketch:${areaId ?? `new:${jobId}`}`, null);
