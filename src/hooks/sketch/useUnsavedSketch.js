import {useDeviceState} from '~hooks/device/useDeviceState';

/**
 * Unsaved work on an area, or on the job's next new area, kept on this device: `{draft,
 * typing, from, base}`. `from` and `base` are the draft and versions that it started from.
 */
export const useUnsavedSketch = (jobId, areaId) =>
  useDeviceState(`sketch:${areaId ?? `new:${jobId}`}`, null);
