// Choosing a post's photos, and then which of them goes in one place.
import {ActionButton, Sheet} from '~components/Common';
import {
  numberedPhotos,
  PhotoGrid,
  PhotoRows,
  PhotoTile,
} from '~components/Photos';
import {MOST_SHOWCASE_PHOTOS} from '~core/marketing';

export const PickSheet = ({photos, picked, onToggle, onClose}) => (
  <Sheet
    title="Choose photos"
    subtitle={`${picked.length} of up to ${MOST_SHOWCASE_PHOTOS}`}
    scroll={false}
    onClose={onClose}
    footer={<ActionButton label="Done" onPress={onClose} />}>
    <PhotoGrid
      items={numberedPhotos(photos)}
      renderTile={({id, ...tile}) => (
        <PhotoTile
          {...tile}
          role="checkbox"
          checked={picked.includes(tile.photo)}
          onPress={() => onToggle(id)}
        />
      )}
    />
  </Sheet>
);

export const PlaceSheet = ({
  place,
  current,
  photos,
  picked,
  onChoose,
  onClose,
}) => (
  <Sheet title={place} subtitle="Which photo goes here?" onClose={onClose}>
    <PhotoRows
      items={numberedPhotos(photos).filter(({photo}) => picked.includes(photo))}
      renderTile={({id, ...tile}) => (
        <PhotoTile
          {...tile}
          role="radio"
          checked={tile.photo === current}
          onPress={() => {
            onChoose(place, id);
            onClose();
          }}
        />
      )}
    />
  </Sheet>
);
