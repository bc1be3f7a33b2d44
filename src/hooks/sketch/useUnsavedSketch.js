import {useKept} from '~hooks/useKept';

/**
 * Work on an area, or on the job's next one, that this device keeps until it is
 * saved: `{draft, base}`, where `base` is the version that it started from.
 */
export const useUnsavedSketch = (jobId, areaId) =>
  useKept(`sketch:${areaId ?? `new:${jobId}`}`, null);
