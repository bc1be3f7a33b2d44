// One form serves all six calculators, so an area or tile size is typed once.
import {lengthFigure, parseLength} from '~core/geometry';
import {RECORD_TYPES} from '~core/records';
import {CALCULATORS} from '~core/tiling';
import {figureFields, moneyField} from './figureFields';

const PRICE_LABELS = {
  m2Price: 'Price per m²',
  boxPrice: 'Box price',
  bagPrice: 'Bag price',
  lengthPrice: 'Price per length',
};

export const figureNamesOf = calculator =>
  Object.keys(CALCULATORS[calculator].answer.fields);

const fieldOf = (name, currency, lengthUnit) => {
  if (name in PRICE_LABELS) {
    return moneyField(PRICE_LABELS[name], currency, {
      optional: true,
      blank: 0,
      placeholder: 'Optional',
    });
  }
  return ['lengthM', 'widthM'].includes(name)
    ? {
        ...figureFields[name],
        suffix: lengthUnit,
        parse: text => parseLength(text, lengthUnit),
        format: metres => lengthFigure(metres, lengthUnit),
      }
    : figureFields[name];
};

export const calculatorFields = ({currency, lengthUnit, savesArea}) => {
  const isSavedArea = ({calculator}) => savesArea && calculator === 'rectangle';
  const names = new Set(Object.keys(CALCULATORS).flatMap(figureNamesOf));
  return {
    calculator: {kind: 'picked'},
    ...Object.fromEntries(
      [...names].map(name => [
        name,
        {
          ...fieldOf(name, currency, lengthUnit),
          when: ({calculator}) => figureNamesOf(calculator).includes(name),
        },
      ]),
    ),
    name: {
      label: 'Name',
      placeholder: 'Such as Kitchen',
      schema: RECORD_TYPES.area.fields.name,
      when: isSavedArea,
    },
    surface: {
      kind: 'segments',
      label: 'Surface',
      initial: 'floor',
      options: [
        {value: 'floor', label: 'Floor'},
        {value: 'wall', label: 'Wall'},
      ],
      when: isSavedArea,
    },
  };
};
