import {lengthFigure} from '~core';

/** A measure's present value, marked where it is only drawn. */
export const placeholderOf = ({valueM, state}, lengthUnit) =>
  state === 'drawn'
    ? `~${lengthFigure(Number(valueM.toFixed(2)), lengthUnit)}`
    : lengthFigure(valueM, lengthUnit);
