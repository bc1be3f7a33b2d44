// The phone's photo library.
import {launchImageLibrary} from 'react-native-image-picker';
import {afterSheetsClose} from './afterSheetsClose';
import {checkBytes, JPEG_QUALITY, MAX_SIDE, notAPicture} from './pictures';

const pictureOf = ({uri, type, fileName, fileSize, width, height}) => {
  if (!(width > 0)) {
    throw notAPicture(fileName);
  }
  // The system has already scaled it down, so its pixels need no check.
  checkBytes(fileName, fileSize);
  // With a quality below 1, both systems convert other formats to JPEG, whatever type they report.
  const mimeType = ['image/png', 'image/gif'].includes(type)
    ? type
    : 'image/jpeg';
  return {uri, mimeType, name: fileName, width, height};
};

/** Gives `[{uri, mimeType, name, width, height}]`, or `[]` if the user backs out. */
export const pickPictures = async ({limit = 1, maxSide = MAX_SIDE} = {}) => {
  await afterSheetsClose();
  const {assets = [], errorCode} = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
    maxWidth: maxSide,
    maxHeight: maxSide,
    quality: JPEG_QUALITY,
  });
  if (errorCode) {
    throw new Error(
      errorCode === 'permission'
        ? 'Allow this app to see your photos in the phone’s settings.'
        : 'That picture could not be opened. Try another.',
    );
  }
  // Older Android pickers know only "one" and "any number".
  return assets.slice(0, limit).map(pictureOf);
};
