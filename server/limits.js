// The server's own limits, each well above real use. core has those of single records.
import {PICTURE_LIMITS} from '../core/records/index.js';

export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  smallBodyBytes: 16 * 1024,
  recordsBodyBytes: 10 * MEGABYTE,
  pageRecords: 2000,
  pageBytes: 4 * MEGABYTE,
  pictureBytes: PICTURE_LIMITS.megabytes * MEGABYTE,
  picturePixels: PICTURE_LIMITS.megapixels * 1e6,
  teamSize: 100,
};
