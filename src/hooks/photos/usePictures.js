import {useEffect, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {showSaveFailure} from '~hooks/records/useEdits';
import {useWorkspace} from '~hooks/records/useWorkspace';

export const usePictures = () => {
  const workspace = useWorkspace();
  return useMemo(
    () => ({
      /** Gives the key for `business.logoKey`, or null if it was not saved. */
      addLogo: picked =>
        workspace().pictures.addLogo(picked).catch(showSaveFailure),
      /** Rejects if the picture is not on the device and cannot be downloaded. */
      dataUriOf: key => workspace().pictures.dataUriOf(key),
    }),
    [workspace],
  );
};

/**
 * A picture's local URI, or null until it has downloaded. `size` is 'full' or 'thumbnail'.
 * It tries again when `isOnServer` changes.
 */
export const usePictureUri = (key, {size, isOnServer} = {}) => {
  const workspace = useWorkspace();
  const isOffline = useSelector(
    state => state.workspace.activity === 'offline',
  );
  const [found, setFound] = useState(null);
  useEffect(() => {
    let isWanted = true;
    if (key) {
      workspace()
        ?.pictures.uriOf(key, size)
        .then(uri => isWanted && setFound({key, uri}))
        // It is asked for again when the connection returns.
        .catch(() => {});
    }
    return () => {
      isWanted = false;
    };
  }, [workspace, key, size, isOffline, isOnServer]);
  return key && found?.key === key ? found.uri : null;
};

export const usePhotoUri = (photo, size) =>
  usePictureUri(photo?.storageKey, {
    size,
    isOnServer: photo?.uploadState === 'uploaded',
  });
