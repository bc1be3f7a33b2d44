// A stored logo, cut down to what a page can show, so that a PDF stays small.
import sharp from 'sharp';
import {picturesOf} from '../photos/pictureFiles.js';

// Three times the largest space that a layout gives it: 288 dots an inch.
const LARGEST = {width: 840, height: 312};
const LOSSLESS_BYTES = 60_000;

const dataUriOf = (format, bytes) =>
  `data:image/${format};base64,${bytes.toString('base64')}`;

const logoForPrint = async bytes => {
  const fitted = sharp(bytes, {autoOrient: true}).resize({
    ...LARGEST,
    fit: 'inside',
    withoutEnlargement: true,
  });
  const lossless = await fitted.png().toBuffer();
  if (lossless.length <= LOSSLESS_BYTES) {
    return dataUriOf('png', lossless);
  }
  // A logo that is still this large is a photograph, such as of a van, so it is compressed with
  // loss.
  const photograph = sharp(lossless);
  return (await photograph.stats()).isOpaque
    ? dataUriOf('jpeg', await photograph.jpeg({quality: 88}).toBuffer())
    : dataUriOf(
        'png',
        await photograph.png({colours: 64, dither: 0}).toBuffer(),
      );
};

/** The logo that a printable names, as a data URI, or null if it has none or it has not arrived. */
export const logoOf = async (app, businessId, {document}) => {
  const {logoKey} = document.business;
  const stored =
    logoKey &&
    (await picturesOf(app.settings.dataDir, businessId).read(logoKey, 'logo'));
  return stored ? logoForPrint(stored.bytes) : null;
};
