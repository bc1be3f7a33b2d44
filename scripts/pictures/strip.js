// Sets screenshots side by side, as one small PNG in docs/images.
import sharp from 'sharp';
import {inProject} from '../support/root.js';

const GAP = 36;

const framed = async (shot, {width, corner}) => {
  const {data, info} = await sharp(shot)
    .resize({width})
    .toBuffer({resolveWithObject: true});
  const outline = paint =>
    Buffer.from(
      `<svg width="${width}" height="${info.height}"><rect x="1" y="1" width="${width - 2}" height="${info.height - 2}" rx="${corner}" ${paint}/></svg>`,
    );
  const input = await sharp(data)
    .composite([
      {input: outline(''), blend: 'dest-in'},
      {input: outline('fill="none" stroke="#CBD5E1" stroke-width="2"')},
    ])
    .toBuffer();
  return {input, height: info.height};
};

/** Each shot is scaled to `width`. The background is transparent, so it suits a light page or a dark one. */
export const saveStrip = async (name, shots, {width, corner = 0}) => {
  const frames = await Promise.all(
    shots.map(shot => framed(shot, {width, corner})),
  );
  const path = `docs/images/${name}.png`;
  const {size} = await sharp({
    create: {
      width: frames.length * (width + GAP) - GAP,
      height: frames[0].height,
      channels: 4,
      background: 'transparent',
    },
  })
    .composite(
      frames.map(({input}, at) => ({input, left: at * (width + GAP), top: 0})),
    )
    .png({palette: true, dither: 0})
    .toFile(inProject(path));
  console.log(`${path}, ${Math.round(size / 1000)} kB`);
};
