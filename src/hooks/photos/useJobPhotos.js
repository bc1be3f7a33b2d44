// Adding a job's photos, and what can be done with one.
import {useState} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {useConfirm} from '~components/Common';
import {jobStatus} from '~core/jobs';
import {showSaveFailure, useEdits} from '~hooks/records/useEdits';
import {useWorkspace} from '~hooks/records/useWorkspace';
import {pickPictures} from '~native/picker';

const MOST_AT_ONCE = 20;

const KIND_BY_STATUS = {
  in_progress: 'progress',
  complete: 'after',
  invoiced: 'after',
  paid: 'after',
};

/** New photos get `kind`, which defaults from the job's status until the tiler chooses one. */
export const useNewPhotos = jobRecords => {
  const workspace = useWorkspace();
  const [chosenKind, setKind] = useState(null);
  const [problem, setProblem] = useState(null);
  const kind = chosenKind ?? KIND_BY_STATUS[jobStatus(jobRecords)] ?? 'before';

  const keep = picture => {
    const fields = {
      jobId: jobRecords.job.id,
      kind,
      takenAt: new Date().toISOString(),
    };
    setProblem(null);
    return workspace()
      ?.pictures.addPhoto(picture, fields)
      .catch(showSaveFailure);
  };

  const chooseFromLibrary = async () => {
    try {
      for (const picture of await pickPictures({limit: MOST_AT_ONCE})) {
        if (!(await keep(picture))) {
          return;
        }
      }
    } catch (error) {
      setProblem(error.message);
    }
  };

  return {kind, setKind, problem, keep, chooseFromLibrary};
};

/** 'pending' or 'failed' while this device has the photo to upload, and otherwise undefined. */
export const useUploadState = ({id}) =>
  useSelector(state => state.workspace.uploads[id]?.state);

/** The fraction uploaded so far, for a photo that is being sent in pieces. */
export const useUploadShare = ({id}) =>
  useSelector(({workspace: {uploads}}) =>
    uploads[id]?.state === 'pending' ? uploads[id].share : undefined,
  );

/** Those of `photos` whose upload has failed, with the first one's reason. */
export const useFailedUploads = photos => {
  const workspace = useWorkspace();
  const failed = useSelector(
    ({workspace: {uploads}}) =>
      photos.filter(({id}) => uploads[id]?.state === 'failed'),
    shallowEqual,
  );
  return {
    count: failed.length,
    problem: useSelector(
      state => state.workspace.uploads[failed[0]?.id]?.problem,
    ),
    retry: () =>
      Promise.all(failed.map(({id}) => workspace().pictures.retry(id))).catch(
        showSaveFailure,
      ),
  };
};

export const usePhotoActions = ({id}) => {
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const {change, remove} = useEdits();
  return {
    setKind: kind => change('photo', id, {kind}),
    deletePhoto: async () => {
      const isMeant = await confirm({
        title: 'Delete this photo?',
        message: 'It goes from every phone. This cannot be undone.',
        confirmLabel: 'Delete for good',
        danger: true,
      });
      if (isMeant && (await remove('photo', id))) {
        await workspace()?.pictures.forget(id).catch(showSaveFailure);
      }
    },
  };
};
