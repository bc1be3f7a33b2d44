import {fillIn} from '../../steps/forms.js';

export const tileCalculator = {
  number: 2,
  name: 'Tile calculator: 11 m² of 300 × 300 takes 135 tiles in 17 boxes',
  run: async ({signUp, open}) => {
    const phone = await open({account: await signUp()});
    await phone.tap('Calculators');
    await fillIn(phone, {
      Area: 11,
      'Tile width': 300,
      'Tile height': 300,
      Joint: 0,
      Waste: 10,
      'Tiles per box': 8,
    });
    await phone.see('135 tiles');
    await phone.see('17 boxes');
  },
};
