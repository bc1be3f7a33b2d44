import {addHallJob, openHallJob, TILES} from '../hallJob.js';

export const partPayment = {
  number: 6,
  name: 'Part payment: 100 against 330 is part paid, with 230 outstanding',
  run: async ({signUp, open}) => {
    const account = await signUp();
    const jobId = await addHallJob(account);
    await account.send(
      'invoice',
      await account.add('invoice', {jobId, lines: [TILES]}),
    );
    const phone = await open({account});
    await openHallJob(phone);
    await phone.tap(/^INV-0001/);
    await phone.offers('Mark paid');
    await phone.tap('Record payment');
    await phone.fill('Amount', 100);
    await phone.tap('Save payment');
    await phone.lacks('Save payment');
    await phone.see('Part paid');
    await phone.see('£230.00');
  },
};
