import {roundLength} from './measureArea.js';

/** The figure alone: "2.40" or "3.001" in metres, "2400" in millimetres. */
export const lengthFigure = (metres, unit = 'm') =>
  unit === 'mm'
    ? String(Math.round(roundLength(metres) * 1000))
    : roundLength(metres).toFixed(3).replace(/0$/, '');

export const formatLength = (metres, unit = 'm') =>
  `${lengthFigure(metres, unit)} ${unit}`;
