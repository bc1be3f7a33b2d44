// One photo, large. Its thumbnail is shown until the full picture has downloaded.
import Trash from 'lucide-react-native/icons/trash';
import {Image, StyleSheet, View} from 'react-native';
import {
  ActionButton,
  Segments,
  Sheet,
  ThemedText,
  usePalette,
} from '~components/Common';
import {PHOTO_KINDS, photoKindOptions} from '~config/photoFields';
import {dayAt, formatDay} from '~core/calendar';
import {usePhotoActions, useUploadState} from '~hooks/photos/useJobPhotos';
import {usePhotoUri} from '~hooks/photos/usePictures';
import {useBusiness, useRecord} from '~hooks/records/useRecordIndex';
import {space} from '~theme';
import {UploadNotice} from './UploadNotice';

const OpenPhoto = ({photo, onClose}) => {
  const {timeZone} = useBusiness();
  const {setKind, deletePhoto} = usePhotoActions(photo);
  const thumbnail = usePhotoUri(photo, 'thumbnail');
  const uri = usePhotoUri(photo, 'full') ?? thumbnail;
  const isWaiting = useUploadState(photo) === 'pending';
  const day = formatDay(dayAt(photo.takenAt ?? photo.createdAt, timeZone));
  const title = `${PHOTO_KINDS[photo.kind]} photo`;
  return (
    <Sheet
      title={title}
      subtitle={isWaiting ? `${day} · Waiting to upload` : day}
      scroll={false}
      onClose={onClose}
      footer={
        <>
          <UploadNotice photos={[photo]} />
          <Segments
            label="Kind of photo"
            options={photoKindOptions}
            value={photo.kind}
            onChange={setKind}
          />
          <ActionButton
            kind="danger"
            compact
            icon={Trash}
            label="Delete photo"
            onPress={deletePhoto}
          />
        </>
      }>
      <View style={[styles.stage, {backgroundColor: usePalette().neutralTint}]}>
        {uri ? (
          <Image
            source={{uri}}
            alt={title}
            aria-label={title}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <ThemedText tone="neutral" align="center">
            {photo.uploadState === 'uploaded'
              ? 'This photo shows as soon as there is signal to fetch it.'
              : 'This photo is still on the phone that took it.'}
          </ThemedText>
        )}
      </View>
    </Sheet>
  );
};

/** Shows nothing with no `photoId`, or once that photo is deleted. */
export const PhotoSheet = ({photoId, onClose}) => {
  const photo = useRecord('photo', photoId);
  return photo && <OpenPhoto photo={photo} onClose={onClose} />;
};

const styles = StyleSheet.create({
  stage: {flex: 1, justifyContent: 'center', padding: space.xl},
});
