// The showcase post and review request rows on Job Detail.
import {useNavigation} from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Star from 'lucide-react-native/icons/star';
import {Card, ListRow} from '~components/Common';
import {formatDay} from '~core/calendar';
import {reviewAskedOn, reviewObstacleOf} from '~core/marketing';
import {sitePhotosOf} from '~core/records';
import {useAccount} from '~hooks/account/useAccount';
import {useBusiness} from '~hooks/records/useRecordIndex';

/** Shown instead of "Request review" while the business has no review link. */
export const ReviewLinkRow = () => {
  const {navigate} = useNavigation();
  return useAccount().isOwner ? (
    <ListRow
      icon={Star}
      tone="neutral"
      title="Add your review link"
      subtitle="Set it in Settings, Business details, to ask for reviews"
      onPress={() => navigate('BusinessSetup')}
    />
  ) : (
    <ListRow
      icon={Star}
      tone="neutral"
      title="No review link yet"
      subtitle="The owner can add one in Business details"
    />
  );
};

export const MarketingSection = ({jobRecords}) => {
  const {navigate} = useNavigation();
  const business = useBusiness();
  const {job} = jobRecords;
  const photos = sitePhotosOf(jobRecords);
  const hasPhotos = photos.length > 0;
  const obstacle = reviewObstacleOf(jobRecords, business);
  const askedOn = reviewAskedOn(job, business);
  if (!hasPhotos && obstacle === 'unfinished') {
    return null;
  }
  return (
    <Card rows>
      <ListRow
        icon={Megaphone}
        tone={hasPhotos ? 'info' : 'neutral'}
        title="Showcase post"
        subtitle={
          hasPhotos ? 'A picture and caption to share' : 'Add a photo first'
        }
        onPress={
          hasPhotos
            ? () => navigate('ShowcasePost', {jobId: job.id})
            : undefined
        }
      />
      {obstacle === 'noLink' && <ReviewLinkRow />}
      {obstacle === null && (
        <ListRow
          icon={Star}
          title="Request review"
          subtitle={
            askedOn ? `Asked on ${formatDay(askedOn)}` : 'Not asked yet'
          }
          onPress={() => navigate('ReviewRequest', {jobId: job.id})}
        />
      )}
    </Card>
  );
};
