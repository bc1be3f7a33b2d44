// The pictures that a job's areas are traced from. Each is a photo record of kind 'plan',
// so it is stored, uploaded and exported as photos are.
import {pictureKeysOf} from '~core/geometry/editor';
import {showSaveFailure, useEdits} from '~hooks/records/useEdits';
import {useJobRecords} from '~hooks/records/useRecordIndex';
import {useWorkspace} from '~hooks/records/useWorkspace';

export const usePlanPictures = (jobId, areaId) => {
  const workspace = useWorkspace();
  const {commit} = useEdits();
  const {areas = [], photos = []} = useJobRecords(jobId) ?? {};
  return {
    /** Gives the picture's key, or null if it was not saved. */
    store: picture =>
      workspace()
        ?.pictures.addPhoto(picture, {jobId, kind: 'plan'})
        .catch(showSaveFailure),

    /** Deletes the pictures of `sketches`, except those that `remaining` or another area uses. */
    deleteUnused: async (sketches, remaining) => {
      const others = areas.filter(area => area.id !== areaId);
      const used = [remaining, ...others.map(area => area.sketch)].flatMap(
        pictureKeysOf,
      );
      const keys = sketches.flatMap(pictureKeysOf);
      const unused = photos.filter(
        ({id}) => keys.includes(id) && !used.includes(id),
      );
      const edits = unused.map(({id}) => ({
        type: 'photo',
        recordId: id,
        remove: true,
      }));
      if (edits.length && (await commit(edits))) {
        await Promise.all(
          unused.map(({id}) => workspace()?.pictures.forget(id)),
        ).catch(showSaveFailure);
      }
    },
  };
};
