// Three worked jobs, priced through the screens. Each starts on a draft quote
// whose job has the measured area, in a business that has the job's prices.
import {WORKED_PRICES} from '../../core/pricing/testing/workedPrices.js';
import {addSavedLine, chooseTakeOff, priceArea} from './pricing.js';

/** `job` is 'bathroom', 'kitchen' or 'splashback'. */
export const addWorkedPrices = (account, job) =>
  account.commit(
    WORKED_PRICES[job].map(([type, fields]) => ({
      type,
      recordId: crypto.randomUUID(),
      fields,
    })),
  );

export const priceBathroom = async phone => {
  await phone.tap(/^Price .*Walls/);
  await priceArea(phone, {
    choose: {
      Tile: 'Wall tile',
      Labour: 'Wall tiling',
      Adhesive: 'Adhesive',
      Grout: 'White grout',
      Trim: 'Trim',
    },
    figures: {Joint: 2},
    preparation: ['Niche', 'Tanking'],
  });
  await phone.tap(/^Price .*Floor/);
  await priceArea(phone, {
    choose: {
      Tile: 'Floor tile',
      Labour: 'Floor tiling',
      Adhesive: 'Adhesive',
      Grout: 'Grey grout',
    },
    figures: {Waste: 15},
  });
  await addSavedLine(phone, 'Silicone', 2);
};

export const priceKitchen = async phone => {
  await phone.tap(/^Price Kitchen/);
  await chooseTakeOff(phone, {
    choose: {
      Tile: 'Porcelain',
      Labour: 'Laying',
      Adhesive: 'Adhesive',
      Grout: 'Grout',
      Leveller: 'Leveller',
    },
    figures: {Coverage: '6,6'},
    preparation: ['Levelling', 'Threshold'],
  });
  await phone.see('57 tiles: 19 boxes');
  await phone.see('This set-out takes 58 tiles');
  await phone.fill('Waste', 15);
  await phone.see('60 tiles: 20 boxes');
  await phone.tap('Add 1 box');
  await phone.gone('Too few spare tiles');
  await priceArea(phone, {});
};

export const priceSplashback = async phone => {
  await phone.tap(/^Price Splashback/);
  await chooseTakeOff(phone, {
    choose: {
      Tile: 'Metro',
      Labour: 'Day rate',
      Adhesive: 'Adhesive',
      Grout: 'Grout',
      Trim: 'Trim',
    },
    pattern: 'Herringbone',
    figures: {Joint: 2, Days: 1.5, 'Edge to trim': 4.8},
    preparation: ['Silicone'],
  });
  await phone.see('126 tiles: 6 boxes');
  await priceArea(phone, {});
};
