// The latest photos on Job Detail, with a link to all of them.
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Card, Section, ThemedText} from '~components/Common';
import {sitePhotosOf} from '~core/records';
import {AddPhotos} from './AddPhotos';
import {PhotoSheet} from './PhotoSheet';
import {numberedPhotos, PhotoRows, PhotoTile} from './PhotoTile';
import {UploadNotice} from './UploadNotice';

const MOST_SHOWN = 6;

export const PhotosSection = ({jobRecords}) => {
  const {navigate} = useNavigation();
  const [openId, setOpenId] = useState(null);
  const {job} = jobRecords;
  const photos = sitePhotosOf(jobRecords);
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
          <ThemedText variant="small" tone="muted">
            Keep before, progress and after photos with the job. They save with
            no signal.
          </ThemedText>
        )}
        <UploadNotice photos={photos} />
        <AddPhotos jobRecords={jobRecords} />
      </Card>
      <PhotoSheet photoId={openId} onClose={() => setOpenId(null)} />
    </Section>
  );
};
