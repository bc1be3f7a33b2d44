import assert from 'node:assert/strict';
import {openJob, seedJob} from '../../steps/photos.js';

const reviewLink = 'https://example.com/review';

export const reviewRequestGating = {
  number: 8,
  name: 'Review request gating: hidden in progress, and logged once sent',
  run: async ({signUp, open, eventually}) => {
    const account = await signUp({reviewLink});
    const jobId = await seedJob(account);
    await account.add('move', {jobId, to: 'in_progress'});
    const phone = await open({account});
    await openJob(phone);
    await phone.offers('Mark complete');
    await phone.lacks(/^Request review/);

    await phone.tap('Mark complete');
    await phone.tap(/^Request review/);
    const message = await phone.sharedText(() => phone.tap('Send request'));
    assert.match(message, /^Hello Ann Example/);
    assert.ok(message.includes(reviewLink));
    await phone.see('Asked on');
    await eventually(async () => {
      const [{reviewRequestedAt}] = await account.records('job');
      assert.ok(Math.abs(Date.parse(reviewRequestedAt) - Date.now()) < 300_000);
    });
  },
};
