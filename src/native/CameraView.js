// The phone's viewfinder. Mount it once `askForCamera()` has given true.
import {Suspense, useImperativeHandle, useRef} from 'react';
import {PermissionsAndroid, Platform, TurboModuleRegistry} from 'react-native';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {Camera, CameraType} from 'react-native-camera-kit';
import {JPEG_QUALITY, MAX_SIDE, sizeWithin} from './pictures';
import {withinTime} from '~utils/withinTime';

// On Android, `capture` never resolves if the camera has not started, so it needs a time limit.
const SHOT_MS = 10000;

// camera-kit's own permission calls throw on Android, and never prompt on iOS.
export const askForCamera = async () =>
  Platform.OS === 'android'
    ? (await PermissionsAndroid.request(
        PermissionsAndroid.PERMISSIONS.CAMERA,
      )) === PermissionsAndroid.RESULTS.GRANTED
    : Boolean(
        await TurboModuleRegistry.getEnforcing(
          'RNCameraKitModule',
        ).requestDeviceCameraAuthorization(),
      );

// The shot is full size, and on Android its reported size is the preview's, so measure it here.
const scaleDown = async ({uri, name}, maxSide) => {
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync();
  const scaled = await context
    .resize(sizeWithin(upright, maxSide))
    .renderAsync();
  const saved = await scaled.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  [upright, scaled, context].forEach(held => held.release());
  return {
    uri: saved.uri,
    mimeType: 'image/jpeg',
    name,
    width: saved.width,
    height: saved.height,
  };
};

export const CameraView = ({ref, style, maxSide = MAX_SIDE}) => {
  const camera = useRef(null);
  const shoot = () =>
    withinTime(camera.current.capture(), SHOT_MS, 'The camera did not answer.');
  useImperativeHandle(ref, () => ({
    capture: async () => scaleDown(await shoot(), maxSide),
  }));
  // camera-kit loads lazily, and writes to its props. Those are frozen in a debug build unless
  // there is a `ref`, for which React makes a copy, so the `ref` must stay.
  return (
    <Suspense>
      <Camera
        ref={camera}
        style={style}
        cameraType={CameraType.Back}
        resizeMode="contain"
      />
    </Suspense>
  );
};
