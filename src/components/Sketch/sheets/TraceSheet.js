// Chooses or photographs a plan to trace.
import {useState} from 'react';
import {Notice, Sheet, ThemedText} from '~components/Common';
import {CameraSheet} from '~components/Pictures/CameraSheet';
import {PictureSources} from '~components/Pictures/PictureSources';
import {addPicture} from '~core/geometry/editor';
import {pickPictures} from '~native/picker';

export const TraceSheet = ({moves, storePicture}) => {
  const [problem, setProblem] = useState(null);
  const trace = async picture => {
    const key = picture && (await storePicture(picture));
    if (key) {
      moves.closeSheet();
      moves.editAndDeselect(addPicture, {...picture, key});
    }
  };
  const choose = () =>
    pickPictures().then(
      ([picture]) => trace(picture),
      error => setProblem(error.message),
    );
  const viewfinder = close => (
    <CameraSheet
      title="Photograph the plan"
      subtitle="Hold the phone flat above it"
      onPicture={picture => {
        close();
        return trace(picture);
      }}
      onClose={close}
    />
  );
  return (
    <Sheet title="Trace a plan" onClose={moves.closeSheet}>
      <ThemedText tone="muted">
        Use a photo or screenshot of a scale drawing. You mark one length that
        you know, and then tap the corners. The customer does not see it.
      </ThemedText>
      <PictureSources
        noun="a plan"
        onLibrary={choose}
        viewfinder={viewfinder}
      />
      {problem ? <Notice tone="error" text={problem} /> : null}
    </Sheet>
  );
};
