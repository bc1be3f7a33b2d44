import {addHallJob, openHallJob} from '../hallJob.js';

export const materialLine = {
  number: 3,
  name: 'Material line: 11 m² at 25.00 is 275.00, with VAT of 55.00 and a total of 330.00',
  run: async ({signUp, open}) => {
    const account = await signUp();
    await addHallJob(account);
    await account.add('material', {
      name: 'Slate tiles',
      unit: 'm2',
      unitPrice: 25,
    });
    const phone = await open({account});
    await openHallJob(phone);
    await phone.tap(/^Build quote/);
    await phone.tap('Saved item');
    await phone.tap(/^Material or rate/);
    await phone.tap(/^Slate tiles/);
    await phone.fill('Quantity', 11);
    await phone.tap('Add line');
    await phone.offers('Slate tiles, 11.00 m² × £25.00, £275.00');
    await phone.see('£55.00');
    await phone.see('£330.00');
  },
};
