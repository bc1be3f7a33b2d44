// Every photo of a job, newest first.
import Images from 'lucide-react-native/icons/images';
import {useState} from 'react';
import {EmptyList, MissingRecord, ScreenFrame} from '~components/Common';
import {
  AddPhotos,
  numberedPhotos,
  PhotoGrid,
  PhotoSheet,
  PhotoTile,
  UploadNotice,
} from '~components/Photos';
import {sitePhotosOf} from '~core/records';
import {useJobRecords} from '~hooks/records/useRecordIndex';

export const JobPhotos = ({route}) => {
  const jobRecords = useJobRecords(route.params?.jobId);
  const [openId, setOpenId] = useState(null);
  if (!jobRecords) {
    return <MissingRecord what="job" />;
  }
  return (
    <ScreenFrame
      title="Photos"
      subtitle={jobRecords.job.title}
      scroll={false}
      footer={<AddPhotos jobRecords={jobRecords} />}>
      <PhotoGrid
        items={numberedPhotos(sitePhotosOf(jobRecords))}
        renderTile={({id, ...tile}) => (
          <PhotoTile {...tile} onPress={() => setOpenId(id)} />
        )}
        header={<UploadNotice photos={jobRecords.photos} />}
        empty={
          <EmptyList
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
