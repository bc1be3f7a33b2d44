// SVG path data for the editor's own marks, in points on the canvas.
import {toPage} from '~core/geometry/editor';

const GRID_STEPS_M = [0.1, 0.5, 1, 5, 10, 50];
const FINEST_GRID = 22;

export const dotsPath = (view, points, radius) =>
  points
    .map(point => {
      const {x, y} = toPage(view, point);
      const arc = `a${radius} ${radius} 0 1 0`;
      return `M${Math.round(x) - radius} ${Math.round(y)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
    })
    .join('');

export const gridPath = (view, {x: left, y: top, width, height}) => {
  const step =
    view.scale * GRID_STEPS_M.find(m => m * view.scale >= FINEST_GRID);
  const stops = (origin, start, size) => {
    const first = start + ((((origin - start) % step) + step) % step);
    const count = Math.max(0, Math.ceil((start + size - first) / step));
    return Array.from(
      {length: count},
      (_, i) => Math.round(first + i * step) + 0.5,
    );
  };
  return [
    ...stops(view.x, left, width).map(x => `M${x} ${top}v${height}`),
    ...stops(view.y, top, height).map(y => `M${left} ${y}h${width}`),
  ].join('');
};
