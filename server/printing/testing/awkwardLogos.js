// Logos of the shapes and kinds that tilers really bring, drawn here.
import sharp from 'sharp';

const drawn = (width, height, shapes) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="sans-serif" font-weight="bold" text-anchor="middle">${shapes}</svg>`,
    ),
  );

const badge = (width, height, ground) =>
  drawn(
    width,
    height,
    `<rect width="${width}" height="${height}" fill="${ground}"/>
   <circle cx="${width / 2}" cy="${height * 0.4}" r="${Math.min(width, height) * 0.27}" fill="#E0A030"/>
   <text x="${width / 2}" y="${height * 0.9}" font-size="${Math.min(width / 4, height / 5)}" fill="#243B53">FERN</text>`,
  );

const wordmark = ink =>
  drawn(
    2400,
    300,
    `<rect x="20" y="30" width="240" height="240" fill="#E0A030"/><text x="1330" y="235" font-size="240" fill="${ink}">FERN TILING</text>`,
  );

const photographed = async picture => {
  // A camera's grain, which no encoder can squeeze.
  const noise = {type: 'gaussian', mean: 215, sigma: 20};
  const grain = await sharp({
    create: {width: 500, height: 500, channels: 3, noise},
  })
    .png()
    .toBuffer();
  return picture
    .composite([{input: grain, tile: true, blend: 'multiply'}])
    .jpeg()
    .toBuffer();
};

/** `shape` is width over height, the right way up. */
export const AWKWARD_LOGOS = {
  wide: {
    shape: 8,
    draw: () =>
      wordmark('#243B53').flatten({background: 'white'}).png().toBuffer(),
  },
  tall: {
    shape: 1 / 3,
    draw: () => badge(400, 1200, '#DDE6EE').png().toBuffer(),
  },
  transparent: {shape: 1, draw: () => badge(900, 900, 'none').png().toBuffer()},
  white: {
    shape: 8,
    logoOnColour: true,
    draw: () => wordmark('white').png().toBuffer(),
  },
  '12 MP': {shape: 4 / 3, draw: () => photographed(badge(4000, 3000, 'white'))},
  'on its side': {
    shape: 3 / 2,
    draw: () =>
      badge(1200, 800, '#DDE6EE')
        .rotate(270)
        .jpeg()
        .withMetadata({orientation: 6})
        .toBuffer(),
  },
};
