// A picture of a mounted view, which needs `collapsable={false}` and a solid background.
import {PixelRatio, Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {fileNameOf} from '~core/documents';
import {JPEG_QUALITY} from './pictures';
import {shareableFrom} from './shareable';

/** Gives a JPEG of `width` × `height` pixels, as a file for `share`. */
export const captureView = async (ref, {fileName, width, height}) => {
  // view-shot takes pixels on Android, and points on iOS.
  const perUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const path = await captureRef(ref, {
    format: 'jpg',
    quality: JPEG_QUALITY,
    width: width / perUnit,
    height: height / perUnit,
  });
  return shareableFrom(path, fileNameOf(fileName, 'jpg'), 'image/jpeg');
};
