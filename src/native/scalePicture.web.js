// Redraws an image or a video frame at the size that is kept. Its EXIF and GPS do not survive.
import {JPEG_QUALITY, sizeWithin} from './pictures';

export const scalePicture = async (source, {name, mimeType, maxSide}) => {
  const bitmap = await createImageBitmap(source);
  const size = sizeWithin(bitmap, maxSide);
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, size.width, size.height);
  bitmap.close();
  const blob = await new Promise(resolve =>
    canvas.toBlob(resolve, mimeType, JPEG_QUALITY),
  );
  return {uri: URL.createObjectURL(blob), mimeType, name, ...size};
};
