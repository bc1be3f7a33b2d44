// Places a face in a box of the screen, and writes its shapes as SVG paths there.
import {boundsOf} from '~core/geometry';

const MARGIN = 4;

/** The scale, in points per metre, at which every one of the faces fits the box. */
export const scaleToFit = (faces, {width, height}) =>
  Math.min(
    ...faces.map(face => {
      const bounds = boundsOf(face.points);
      return Math.min(
        (width - 2 * MARGIN) / bounds.width,
        (height - 2 * MARGIN) / bounds.height,
      );
    }),
  );

export const fitFace = (face, box, scale) => {
  const {left, top, right, bottom} = boundsOf(face.points);
  const offsetX = (box.width - (left + right) * scale) / 2;
  const offsetY = (box.height - (top + bottom) * scale) / 2;
  const tenths = value => Math.round(value * 10) / 10;
  const place = ({x, y}) =>
    `${tenths(offsetX + x * scale)} ${tenths(offsetY + y * scale)}`;
  const line = points => `M${points.map(place).join('L')}`;
  return {
    lines: lines => lines.map(line).join(''),
    rings: rings => rings.map(ring => `${line(ring)}Z`).join(''),
  };
};
