import {
  choiceField,
  idField,
  instantField,
  optional,
  withDefault,
} from '../fields.js';
import {jobRecordType} from '../jobRecordType.js';

/** What a picture may be as it is picked or uploaded, before it is scaled down. */
export const PICTURE_LIMITS = {megabytes: 25, megapixels: 64};

/** A job's photos, without the pictures of plans that its areas were traced from. */
export const sitePhotosOf = ({photos}) =>
  photos.filter(({kind}) => kind !== 'plan');

export const photo = jobRecordType({
  // Deleting a photo deletes its file, so another phone's edit cannot bring it back.
  staysRemoved: true,
  collection: 'photos',
  ignored: ['uploadState'],
  fields: {
    storageKey: optional(idField),
    kind: withDefault(
      choiceField(['before', 'after', 'progress', 'plan']),
      'progress',
    ),
    takenAt: optional(instantField),
  },
  normalise: record => ({
    ...record,
    storageKey: record.storageKey ?? record.id,
  }),
});
