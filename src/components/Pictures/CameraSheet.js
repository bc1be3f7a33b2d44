// The viewfinder and its shutter. Ask with `askForCamera` before showing it.
import Camera from 'lucide-react-native/icons/camera';
import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {ActionButton, Sheet, usePalette} from '~components/Common';
import {CameraView} from '~native/CameraView';
import {notify} from '~utils/notify';

export const CameraSheet = ({maxSide, controls, onPicture, ...sheet}) => {
  const camera = useRef(null);
  const backgroundColor = usePalette().black;
  const shoot = () =>
    camera.current.capture().then(onPicture, () =>
      notify('The camera did not take a picture. Try again.', {
        tone: 'error',
      }),
    );
  return (
    <Sheet
      {...sheet}
      scroll={false}
      footer={
        <>
          {controls}
          <ActionButton icon={Camera} label="Take photo" onPress={shoot} />
        </>
      }>
      <CameraView
        ref={camera}
        maxSide={maxSide}
        style={[styles.viewfinder, {backgroundColor}]}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({viewfinder: {flex: 1}});
