// A job's position belongs to its address. Left with another address, it would offer
// that address to the next customer who lives at the position.
import {wordsOf} from '../search/matching.js';

/** Whether most of an address is still there, as after adding a flat number or mending a typo. */
export const isSameSite = (address, retyped) => {
  const [before, after] = [wordsOf(address), wordsOf(retyped)];
  const kept = before.filter(word => after.includes(word));
  return before.length === 0 || kept.length > before.length / 2;
};

/** The fields that give a job this address. */
export const siteAddressFields = (job, siteAddress) =>
  job.siteLat === null || isSameSite(job.siteAddress, siteAddress)
    ? {siteAddress}
    : {siteAddress, siteLat: null, siteLng: null};

/**
 * What to save of a job form's changed `fields`. `job` is missing for a new one.
 * `fix` is `{lat, lng, address, town}`, as the tiler accepted it from "Use my location",
 * or null. Typing another address over it takes back the position and the town.
 */
export const withPosition = (job, fields, fix) => {
  const siteAddress = fields.siteAddress ?? job.siteAddress;
  if (fix && isSameSite(fix.address, siteAddress)) {
    return {...fields, siteLat: fix.lat, siteLng: fix.lng};
  }
  const {town, ...withoutTown} = fields;
  return {
    ...(fix && town === fix.town ? withoutTown : fields),
    ...(job && 'siteAddress' in fields && siteAddressFields(job, siteAddress)),
  };
};
