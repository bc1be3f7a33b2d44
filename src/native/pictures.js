// What a phone and a browser share about pictures.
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
