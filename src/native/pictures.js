// What a phone and a browser share about pictures.
import {PICTURE_LIMITS} from '~core/records';

export const MAX_SIDE = 2048;
export const JPEG_QUALITY = 0.85;

/** The size that fits within `maxSide` at the same shape. Nothing is enlarged. */
export const sizeWithin = ({width, height}, maxSide) => {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
};

export const notAPicture = name =>
  new Error(`“${name}” could not be read as a picture. Choose a JPEG or PNG.`);

export const checkBytes = (name, bytes) => {
  const {megabytes} = PICTURE_LIMITS;
  if (bytes > megabytes * 1024 * 1024) {
    throw new Error(`“${name}” is too large. The limit is ${megabytes} MB.`);
  }
};

export const checkPixels = (name, {width, height}) => {
  const {megapixels} = PICTURE_LIMITS;
  if (width * height > megapixels * 1e6) {
    throw new Error(
      `“${name}” is ${width} × ${height} pixels. The limit is ${megapixels} megapixels.`,
    );
  }
};
