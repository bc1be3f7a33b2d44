// Every picture is re-encoded: upright, scaled down, and with no EXIF or GPS tags.
import sharp from 'sharp';
import {Refusal} from '../errors.js';
import {LIMITS} from '../limits.js';

// No picture is read twice, so the cache would only hold memory.
sharp.cache(false);

const FORMATS = ['jpeg', 'png', 'webp', 'gif'];
const LONGEST_SIDE = {logo: 1200, photo: 2560, thumbnail: 480};

const refuse = (status, message) =>
  new Refusal(status, message, {field: 'file'});

const inspect = async ({bytes, name}) => {
  const {format, width, height} = await sharp(
    bytes.length > 0 ? bytes : Buffer.alloc(1),
    {limitInputPixels: false},
  )
    .metadata()
    .catch(() => ({}));
  if (!FORMATS.includes(format)) {
    throw refuse(400, `${name} is not a JPEG, PNG, WebP or GIF picture.`);
  }
  if (width * height > LIMITS.picturePixels) {
    throw refuse(
      413,
      `${name} is ${width} × ${height} pixels. The limit is ${LIMITS.picturePixels / 1e6} megapixels.`,
    );
  }
  return format;
};

// Cameras often write slightly faulty JPEGs, so only an error stops the decoding.
const fitted = (bytes, use) =>
  sharp(bytes, {failOn: 'error', autoOrient: true}).resize({
    width: LONGEST_SIDE[use],
    height: LONGEST_SIDE[use],
    fit: 'inside',
    withoutEnlargement: true,
  });

const asJpeg = (picture, quality) =>
  picture.flatten({background: 'white'}).jpeg({quality}).toBuffer();

const redraw = async (file, draw) => {
  const format = await inspect(file);
  return draw(format).catch(() => {
    throw refuse(
      400,
      `${file.name} is damaged, and cannot be read as a picture.`,
    );
  });
};

/** `{logo}`: a PNG, which keeps transparency, unless it came as a JPEG. */
export const prepareLogo = file =>
  redraw(file, async format => {
    const picture = fitted(file.bytes, 'logo');
    return {
      logo: await (format === 'jpeg'
        ? asJpeg(picture, 88)
        : picture.png().toBuffer()),
    };
  });

/** `{thumbnail, photo}`, both JPEGs. */
export const preparePhoto = file =>
  redraw(file, async () => {
    const photo = await asJpeg(fitted(file.bytes, 'photo'), 82);
    return {thumbnail: await asJpeg(fitted(photo, 'thumbnail'), 72), photo};
  });
