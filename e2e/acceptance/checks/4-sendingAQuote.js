import assert from 'node:assert/strict';
import {addHallJob, openHallJob, TILES} from '../hallJob.js';

export const sendingAQuote = {
  number: 4,
  name: 'Sending a quote: it is Q-0001, the job is quoted and the editor is locked',
  run: async ({signUp, open}) => {
    const account = await signUp();
    await account.add('quote', {
      jobId: await addHallJob(account),
      lines: [TILES],
    });
    const phone = await open({account});
    await openHallJob(phone);
    await phone.tap('Finish the quote');
    const editing = ['Free text', /^Slate tiles, /];
    for (const name of editing) {
      await phone.offers(name);
    }
    await phone.tap('Send');
    const {fileName, text} = await phone.shared(() => phone.tap('Send Q-0001'));
    assert.equal(fileName, 'Quote Q-0001 Example Tiling.pdf');
    for (const part of [
      'Q-0001',
      'Ann Example',
      'Slate tiles',
      '£275.00',
      '£55.00',
      '£330.00',
    ]) {
      assert.ok(text.includes(part), `${part} is not in the PDF`);
    }

    await phone.see('Locked as it was sent');
    for (const name of editing) {
      await phone.lacks(name);
    }
    await phone.tap('Back');
    await phone.offers('Record the answer');
    await phone.see('Quoted');
    assert.equal((await account.records('quote'))[0].number, 'Q-0001');
  },
};
