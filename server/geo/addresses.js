// An address for a GPS fix, with no hosted service. Towns are GeoNames' (CC BY 4.0).
import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import {around, distance} from 'geokdbush';
import KDBush from 'kdbush';
import {recordsOf} from '../records/reader.js';

const SAME_SITE_KM = 0.03;
const NEAR_TOWN_KM = 50;

let towns;

const loadTowns = async () => {
  const worker = new Worker(new URL('townIndexWorker.js', import.meta.url));
  const [{data, names}] = await once(worker, 'message');
  return {index: KDBush.from(data), names};
};

const nearestTown = async ({lat, lng}) => {
  const {index, names} = await (towns ??= loadTowns());
  return names[around(index, lng, lat, 1, NEAR_TOWN_KM)[0]] ?? null;
};

const nearestSite = async (db, businessId, {lat, lng}) => {
  const rows = await recordsOf(db, businessId)
    .select('fields')
    .where('type', '=', 'job')
    .where('removed', '=', 0)
    .where('fields', 'not like', '%"siteLat":null%')
    .execute();
  return rows
    .map(({fields}) => JSON.parse(fields))
    .filter(({siteAddress, siteLng}) => siteAddress && siteLng !== null)
    .map(job => ({...job, km: distance(lng, lat, job.siteLng, job.siteLat)}))
    .filter(({km}) => km <= SAME_SITE_KM)
    .sort((a, b) => a.km - b.km)[0];
};

/** One of the business's own sites, else the nearest town, else null. */
export const addressAt = async (db, businessId, fix) => {
  const site = await nearestSite(db, businessId, fix);
  const town = await nearestTown(fix);
  if (site) {
    return {address: site.siteAddress, town, source: 'site'};
  }
  return town && {address: town, town, source: 'town'};
};
