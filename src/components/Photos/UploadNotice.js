// Says which of `photos` could not be uploaded, and offers to try again.
import {Notice} from '~components/Common';
import {useFailedUploads} from '~hooks/photos/useJobPhotos';
import {countOf} from '~utils/countOf';

export const UploadNotice = ({photos}) => {
  const {count, problem, retry} = useFailedUploads(photos);
  return (
    count > 0 && (
      <Notice
        tone="error"
        title={`${countOf(count, 'photo')} failed to upload`}
        text={`${problem} Nothing is lost from this device.`}
        actions={[{label: 'Retry upload', onPress: retry}]}
      />
    )
  );
};
