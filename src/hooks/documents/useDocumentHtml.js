// A printable as the HTML that is shown on the screen, with its logo.
import {useEffect, useMemo, useState} from 'react';
import {useHasOpened} from '~components/Common';
import {documentHtml} from '~core/documents';
import {usePictures, usePictureUri} from '~hooks/photos/usePictures';

/** `isLogoMissing` is for a logo that has not reached this device. */
export const useDocumentHtml = (printable, medium = 'print') => {
  const {dataUriOf} = usePictures();
  const key = printable?.document.business.logoKey;
  const uri = usePictureUri(key);
  const [read, setRead] = useState(null);

  // Asked again when `uri` says that the picture has arrived.
  useEffect(() => {
    let isWanted = true;
    if (key) {
      dataUriOf(key)
        .catch(() => null)
        .then(found => isWanted && setRead({key, logo: found}));
    }
    return () => {
      isWanted = false;
    };
  }, [dataUriOf, key, uri]);

  const logo = key && read?.key === key ? read.logo : undefined;
  // The screen opens first, and the pages follow.
  const shown = useHasOpened() ? printable : null;
  const html = useMemo(
    () => shown && documentHtml(shown, {logo, medium}),
    [shown, logo, medium],
  );
  return {html, isLogoMissing: logo === null};
};
