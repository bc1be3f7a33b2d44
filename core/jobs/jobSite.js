// A job's GPS position is tied to its address. If the address changes to another
// site, the position is cleared. Otherwise "Use my location" would later suggest
// the wrong address at that position.
import {wordsOf} from '../search/matching.js';

/** Whether most of the address's words remain, as after adding a flat number or fixing a typo. */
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
 * The fields to save, given a job form's changed `fields`. `job` is undefined for a new
 * job. `fix` is the accepted result of "Use my location", `{lat, lng, address, town}`, or
 * null. If a different address was then typed, the fix's position and town are dropped.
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
