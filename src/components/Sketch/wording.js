import {formatArea, lengthFigure, roundArea} from '~core';

export const netAreaText = face =>
  face.fault ? '– m²' : formatArea(roundArea(face.netM2));

/** A measure's present value, marked where it is only drawn. */
export const placeholderOf = ({valueM, state}, lengthUnit) =>
  state === 'drawn'
    ? `~${lengthFigure(Number(valueM.toFixed(2)), lengthUnit)}`
    : lengthFigure(valueM, lengthUnit);
