// The server's own limits, each well above real use. core has those of single records.
export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  smallBodyBytes: 16 * 1024,
  recordsBodyBytes: 10 * MEGABYTE,
  pageRecords: 2000,
  pageBytes: 4 * MEGABYTE,
  pictureBytes: 25 * MEGABYTE,
  picturePixels: 64_000_000,
  teamSize: 100,
};
