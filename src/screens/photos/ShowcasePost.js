// Turns a job's photos into one picture and a caption for social media.
import Images from 'lucide-react-native/icons/images';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {
  ActionButton,
  AfterFirstFrame,
  Card,
  Fields,
  ListRow,
  LiveField,
  MissingRecord,
  Notice,
  ScreenFrame,
  Segments,
  Stack,
  ThemedText,
} from '~components/Common';
import {PickSheet, PlaceSheet} from '~components/Showcase/ChoosingSheets';
import {PostPicture} from '~components/Showcase/PostPicture';
import {jobFields} from '~config/jobFields';
import {showcaseLayoutOptions} from '~config/photoFields';
import {sitePhotosOf} from '~core/records';
import {useShowcase} from '~hooks/marketing/useShowcase';
import {useJobRecords} from '~hooks/records/useRecordIndex';
import {countOf} from '~utils/countOf';

const Post = ({jobRecords}) => {
  const {job} = jobRecords;
  const photos = sitePhotosOf(jobRecords);
  const post = useShowcase(jobRecords);
  const {layout, filled, picked, missing, isDrawn} = post;
  const [isPicking, setPicking] = useState(false);
  const [place, setPlace] = useState(null);
  const pick = () => setPicking(true);
  return (
    <ScreenFrame
      title="Showcase post"
      subtitle={job.title}
      footer={
        <ActionButton
          icon={Share2}
          label="Share post"
          disabled={!isDrawn}
          onPress={post.sharePost}
        />
      }>
      <Segments
        label="Layout"
        options={showcaseLayoutOptions}
        value={layout}
        onChange={post.chooseLayout}
      />
      <Stack gap="sm">
        <PostPicture
          {...post.pictureProps}
          {...{layout, filled}}
          onPlace={name => (filled[name] ? setPlace(name) : pick())}
        />
        {missing > 0 ? (
          <Notice
            tone="warning"
            text={`This layout needs ${countOf(missing, 'more photo')}.`}
          />
        ) : (
          <ThemedText variant="small" tone="muted" align="center">
            {isDrawn
              ? 'Tap a photo to swap it.'
              : 'Fetching the photos, which may need signal.'}
          </ThemedText>
        )}
      </Stack>
      <Card rows>
        <ListRow
          icon={Images}
          title="Choose photos"
          subtitle={`${picked.length} of ${photos.length} chosen`}
          onPress={pick}
        />
      </Card>
      <Card>
        <Fields form={post.form} />
        <AfterFirstFrame>
          {['jobType', 'town'].map(name => (
            <LiveField
              key={name}
              field={jobFields[name]}
              value={job[name]}
              onValue={value => post.describeJob({[name]: value})}
            />
          ))}
        </AfterFirstFrame>
      </Card>
      {isPicking && (
        <PickSheet
          {...{photos, picked}}
          onToggle={post.togglePhoto}
          onClose={() => setPicking(false)}
        />
      )}
      {place && (
        <PlaceSheet
          {...{place, photos, picked}}
          current={filled[place]}
          onChoose={post.place}
          onClose={() => setPlace(null)}
        />
      )}
    </ScreenFrame>
  );
};

export const ShowcasePost = ({route}) => {
  const jobRecords = useJobRecords(route.params?.jobId);
  return jobRecords ? (
    <Post jobRecords={jobRecords} />
  ) : (
    <MissingRecord what="job" />
  );
};
