// Every photo of a job, newest first.
import Images from 'lucide-react-native/icons/images';
import {useState} from 'react';
import {MissingRecord, NothingYet, ScreenFrame} from '~components/Common';
import {
  AddPhotos,
  numberedPhotos,
  PhotoGrid,
  PhotoSheet,
  PhotoTile,
  UploadNotice,
} from '~components/Photos';
import {sitePhotosOf} from '~core';
import {useJobFile} from '~hooks/useBooks';

export const JobPhotos = ({route}) => {
  const file = useJobFile(route.params?.jobId);
  const [openId, setOpenId] = useState(null);
  if (!file) {
    return <MissingRecord what="job" />;
  }
  return (
    <ScreenFrame
      title="Photos"
      subtitle={file.job.title}
      scroll={false}
      footer={<AddPhotos file={file} />}>
      <PhotoGrid
        items={numberedPhotos(sitePhotosOf(file))}
        renderTile={({id, ...tile}) => (
          <PhotoTile {...tile} onPress={() => setOpenId(id)} />
        )}
        header={<UploadNotice photos={file.photos} />}
        empty={
          <NothingYet
            icon={Images}
            title="No photos yet"
            text="Take one, or choose some from the library."
          />
        }
      />
      <PhotoSheet photoId={openId} onClose={() => setOpenId(null)} />
    </ScreenFrame>
  );
};
