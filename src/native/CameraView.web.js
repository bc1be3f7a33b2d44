// The viewfinder in a browser, through getUserMedia.
import {useEffect, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';
import {MAX_SIDE} from './pictures';
import {scalePicture} from './scalePicture';

const openCamera = async () =>
  navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'environment', width: {ideal: MAX_SIDE}},
  });

const closeCamera = stream => stream.getTracks().forEach(track => track.stop());

export const askForCamera = () =>
  openCamera()
    .then(closeCamera)
    .then(
      () => true,
      () => false,
    );

export const CameraView = ({ref, style, maxSide = MAX_SIDE}) => {
  const video = useRef(null);
  const playing = useRef(null);

  useEffect(() => {
    const element = video.current;
    const opening = openCamera();
    playing.current = opening.then(stream => {
      element.srcObject = stream;
      return element.play();
    });
    // A camera that would not start is reported by `capture`.
    playing.current.catch(() => {});
    return () => {
      opening.then(closeCamera, () => {});
    };
  }, []);

  useImperativeHandle(ref, () => ({
    capture: async () => {
      await playing.current;
      return scalePicture(video.current, {
        name: 'photo.jpg',
        mimeType: 'image/jpeg',
        maxSide,
      });
    },
  }));

  return (
    <View style={style}>
      <video
        ref={video}
        aria-label="Viewfinder"
        muted
        playsInline
        style={filling}
      />
    </View>
  );
};

const filling = {position: 'absolute', width: '100%', height: '100%'};
