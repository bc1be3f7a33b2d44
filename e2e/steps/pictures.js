// Pictures for the browser's file chooser, and reading the ones that come out.
import sharp from 'sharp';

/** Waits until the screen in front has drawn `count` of the device's pictures. */
export const showsPictures = ({page}, count) =>
  page.waitForFunction(
    wanted =>
      [...document.querySelectorAll('img[src^="blob:"]')].filter(
        image =>
          image.naturalWidth > 0 &&
          image.checkVisibility() &&
          !image.closest('[aria-hidden="true"]'),
      ).length === wanted,
    count,
  );

/** A 1600 × 1200 photo: `colour`, under a white ceiling, with fine stripes along its floor. */
export const roomPhoto = async (colour, {onItsSide} = {}) => {
  const stripes = Array.from(
    {length: 160},
    (_, at) => `<rect x="${at * 10}" y="1000" width="5" height="200"/>`,
  );
  const upright = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200">
        <rect width="1600" height="1200" fill="white"/>
        <rect y="300" width="1600" height="700" fill="${colour}"/>
        ${stripes.join('')}
      </svg>`,
    ),
  );
  // A phone held sideways stores the sensor's rows as they are, with a tag to say so.
  const stored = onItsSide
    ? upright.rotate(270).withMetadata({orientation: 6})
    : upright;
  return {
    name: `${colour}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await stored
      .withExifMerge({
        IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '53/1 48/1 0/1'},
      })
      .jpeg()
      .toBuffer(),
  };
};

const COLOURS = {
  '000': 'black',
  100: 'red',
  '010': 'lime',
  '001': 'blue',
  110: 'yellow',
  111: 'white',
};

/** Gives its size, and `colourAt(across, down)`, which takes fractions of it. */
export const openPicture = async bytes => {
  const {data, info} = await sharp(bytes)
    .raw()
    .toBuffer({resolveWithObject: true});
  const {width, height, channels} = info;
  const colourAt = (across, down) => {
    const at =
      (Math.floor(down * height) * width + Math.floor(across * width)) *
      channels;
    const levels = [...data.subarray(at, at + 3)];
    const digitOf = level => (level < 70 ? 0 : level > 185 ? 1 : '?');
    return COLOURS[levels.map(digitOf).join('')] ?? 'mixed';
  };
  return {width, height, colourAt};
};
