// A photo's square thumbnail, with its kind and any trouble in uploading it.
// Given `checked`, it is one of several to choose from.
import Check from 'lucide-react-native/icons/check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageIcon from 'lucide-react-native/icons/image';
import {Image, StyleSheet, View} from 'react-native';
import {
  IconTile,
  percentOf,
  Pill,
  PinnedText,
  Tappable,
  ThemedIcon,
  useIsLargeText,
  usePalette,
} from '~components/Common';
import {PHOTO_KINDS} from '~config/photoFields';
import {useUploadShare, useUploadState} from '~hooks/photos/useJobPhotos';
import {usePhotoUri} from '~hooks/photos/usePictures';
import {radius, space} from '~theme';

// A third of a phone is too narrow for “Progress” in large text.
export const usePhotoColumns = () => (useIsLargeText() ? 2 : 3);

const UPLOADS = {
  pending: {icon: CloudUpload, tone: 'info', words: ', waiting to upload'},
  failed: {icon: CloudAlert, tone: 'error', words: ', upload failed'},
};

/** Newest first, each with the number that it has in the job. */
export const numberedPhotos = photos =>
  photos.map((photo, at) => ({id: photo.id, photo, number: at + 1})).reverse();

export const PhotoTile = ({
  photo,
  number,
  checked,
  role = 'button',
  onPress,
}) => {
  const palette = usePalette();
  const isLarge = useIsLargeText();
  const uri = usePhotoUri(photo, 'thumbnail');
  const upload = UPLOADS[useUploadState(photo)];
  const share = useUploadShare(photo);
  const percent = share > 0 && `${percentOf(share)}%`;
  const uploadText = percent ? `, ${percent} uploaded` : upload?.words;
  const kind = PHOTO_KINDS[photo.kind];
  const mark = checked
    ? {icon: Check, tone: 'success'}
    : checked === undefined && !percent && upload;
  return (
    <View>
      <Tappable
        role={role}
        aria-checked={checked}
        label={`${kind} photo ${number}${uploadText ?? ''}`}
        onPress={onPress}
        style={[styles.tile, {backgroundColor: palette.neutralTint}]}>
        {uri ? (
          <Image
            source={{uri}}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <ThemedIcon icon={ImageIcon} tone="muted" />
        )}
        {checked && (
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.ring,
              {borderColor: palette.success},
            ]}
          />
        )}
        <View style={[styles.kind, isLarge && styles.centred]}>
          <PinnedText>
            <Pill label={kind} />
          </PinnedText>
        </View>
        {mark && (
          <View style={styles.mark}>
            <IconTile icon={mark.icon} tone={mark.tone} size={30} />
          </View>
        )}
      </Tappable>
      {/* Outside the button, whose name already says it in other words. */}
      {percent && (
        <View aria-hidden style={styles.percent}>
          <PinnedText>
            <Pill label={percent} tone="info" />
          </PinnedText>
        </View>
      )}
    </View>
  );
};

/** Lays a few tiles out in rows. */
export const PhotoRows = ({items, renderTile}) => {
  // Slightly under 100 % in all, so that rounding never wraps the last tile of a row.
  const width = `${99.9 / usePhotoColumns()}%`;
  return (
    <View style={styles.rows}>
      {items.map(item => (
        <View key={item.id} style={[styles.cell, {width}]}>
          {renderTile(item)}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  ring: {borderWidth: 3, borderRadius: radius.control},
  kind: {position: 'absolute', left: space.xs, bottom: space.xs},
  centred: {left: -space.sm, right: -space.sm, alignItems: 'center'},
  mark: {position: 'absolute', right: space.xs, top: space.xs},
  percent: {
    position: 'absolute',
    left: space.xs,
    top: space.xs,
    pointerEvents: 'none',
  },
  rows: {flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs},
  cell: {padding: space.xs},
});
