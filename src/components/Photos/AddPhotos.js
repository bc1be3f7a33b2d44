// The ways to add photos to a job. The camera stays open, since a room takes several.
import {useState} from 'react';
import {Notice, Segments} from '~components/Common';
import {CameraSheet} from '~components/Pictures/CameraSheet';
import {PictureSources} from '~components/Pictures/PictureSources';
import {photoKindOptions} from '~config/photoFields';
import {useNewPhotos} from '~hooks/photos/useJobPhotos';
import {countOf} from '~utils/countOf';

const JobCamera = ({photos: {kind, setKind, keep}, onClose}) => {
  const [saved, setSaved] = useState(0);
  const onPicture = async picture => {
    if (await keep(picture)) {
      setSaved(count => count + 1);
    }
  };
  return (
    <CameraSheet
      title="Job photos"
      subtitle={
        saved > 0
          ? `${countOf(saved, 'photo')} saved`
          : 'Take as many as you need'
      }
      controls={
        <Segments
          label="Kind of photo"
          options={photoKindOptions}
          value={kind}
          onChange={setKind}
        />
      }
      {...{onPicture, onClose}}
    />
  );
};

export const AddPhotos = ({jobRecords}) => {
  const photos = useNewPhotos(jobRecords);
  const viewfinder = close => <JobCamera photos={photos} onClose={close} />;
  return (
    <>
      <PictureSources
        noun="photos"
        onLibrary={photos.chooseFromLibrary}
        viewfinder={viewfinder}
      />
      {photos.problem ? <Notice tone="error" text={photos.problem} /> : null}
    </>
  );
};
