// The latest photos on Job Detail, with a link to all of them.
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Card, Section, Words} from '~components/Common';
import {sitePhotosOf} from '~core';
import {AddPhotos} from './AddPhotos';
import {PhotoSheet} from './PhotoSheet';
import {numberedPhotos, PhotoRows, PhotoTile} from './PhotoTile';
import {UploadNotice} from './UploadNotice';

const MOST_SHOWN = 6;

export const PhotosSection = ({file}) => {
  const {navigate} = useNavigation();
  const [openId, setOpenId] = useState(null);
  const {job} = file;
  const photos = sitePhotosOf(file);
  const seeAll = photos.length > MOST_SHOWN && {
    label: `All ${photos.length} photos`,
    onPress: () => navigate('JobPhotos', {jobId: job.id}),
  };
  return (
    <Section title="Photos" action={seeAll}>
      <Card>
        {photos.length > 0 ? (
          <PhotoRows
            items={numberedPhotos(photos).slice(0, MOST_SHOWN)}
            renderTile={({id, ...tile}) => (
              <PhotoTile {...tile} onPress={() => setOpenId(id)} />
            )}
          />
        ) : (
          <Words variant="small" tone="muted">
            Keep before, progress and after photos with the job. They save with
            no signal.
          </Words>
        )}
        <UploadNotice photos={photos} />
        <AddPhotos file={file} />
      </Card>
      <PhotoSheet photoId={openId} onClose={() => setOpenId(null)} />
    </Section>
  );
};
