// Turns a job's photos into one picture and a caption for social media.
import Images from 'lucide-react-native/icons/images';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {
  ActionButton,
  Card,
  Fields,
  ListRow,
  LiveField,
  MissingRecord,
  Notice,
  OutOfSight,
  ScreenFrame,
  Segments,
  Stack,
  Words,
} from '~components/Common';
import {PickSheet, PlaceSheet} from '~components/Showcase/ChoosingSheets';
import {PostPicture} from '~components/Showcase/PostPicture';
import {jobFields} from '~config/jobFields';
import {showcaseLayoutOptions} from '~config/photoFields';
import {sitePhotosOf} from '~core';
import {useJobFile} from '~hooks/useBooks';
import {useShowcase} from '~hooks/useShowcase';
import {countOf} from '~utils/countOf';

const Post = ({file}) => {
  const {job} = file;
  const photos = sitePhotosOf(file);
  const post = useShowcase(file);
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
          <Words variant="small" tone="muted" align="center">
            {isDrawn
              ? 'Tap a photo to swap it.'
              : 'Fetching the photos, which may need signal.'}
          </Words>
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
        <OutOfSight>
          {['jobType', 'town'].map(name => (
            <LiveField
              key={name}
              field={jobFields[name]}
              value={job[name]}
              onValue={value => post.describeJob({[name]: value})}
            />
          ))}
        </OutOfSight>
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
  const file = useJobFile(route.params?.jobId);
  return file ? <Post file={file} /> : <MissingRecord what="job" />;
};
