// The whole of a job, from the tape measure to the money, with signal and without.
import assert from 'node:assert/strict';

import {
  goToTab,
  openSample,
  setUpBusiness,
  signUpOnScreen,
} from './steps/account.js';
import {
  createInvoice,
  markPaid,
  recordPayment,
  seeTotal,
} from './steps/invoices.js';
import {addJob} from './steps/jobs.js';
import {
  addAreaLine,
  addMaterial,
  addRate,
  addSavedLine,
} from './steps/pricing.js';
import {markAccepted, sendDraft, sendDraftOffline} from './steps/quotes.js';
import {sketchRoom} from './steps/sketch.js';
import {eventually, journey} from './support/index.js';

const assertHolds = (text, parts) =>
  parts.forEach(part =>
    assert.ok(text.includes(part), `"${part}" is not in: ${text}`),
  );

/** `send` gives the document's text. `between` runs at each point where a phone might be put down. */
const measureToPaid = async (phone, {send, between = () => {}}) => {
  await phone.tap('Materials');
  await addMaterial(phone, {name: 'Slate tiles', unit: 'm²', price: '25,00'});
  await addRate(phone, {name: 'Floor tiling', price: '42.50'});
  await goToTab(phone, 'Home');
  await addJob(phone, {
    customer: {name: 'Zoë Example', phone: '07700 900123'},
    title: 'Hall floor',
    siteAddress: '1 Example Road',
  });
  await sketchRoom(phone);
  await between();

  await phone.tap(/^Build quote/);
  await addAreaLine(phone, {rate: 'Floor tiling'});
  await addSavedLine(phone, 'Slate tiles', 11);
  await between();
  const figures = [
    'Zoë Example',
    '11.00 m²',
    '£467.50',
    '£275.00',
    '£148.50',
    '£891.00',
  ];
  assertHolds(await send(phone), ['Q-0001', 'Example Tiling', ...figures]);
  await between();

  await markAccepted(phone);
  await createInvoice(phone);
  assertHolds(await send(phone), ['INV-0001', ...figures]);
  await recordPayment(phone, 100);
  await between();
  await seeTotal(phone, 'Outstanding', '£791.00');
  await markPaid(phone);
  await between();
  await seeTotal(phone, 'Outstanding', '£0.00');
};

const seePaidJob = async phone => {
  await goToTab(phone, 'Jobs');
  await phone.tap(/^Hall floor/);
  await phone.see('Paid in full.');
  await phone.tap(/^INV-0001/);
  await seeTotal(phone, 'Total', '£891.00');
  await seeTotal(phone, 'Outstanding', '£0.00');
};

journey(
  'a newcomer takes a room from a sketch to a paid invoice',
  async ({open}) => {
    const phone = await open();
    await signUpOnScreen(phone);
    await setUpBusiness(phone);
    await measureToPaid(phone, {
      send: async () => (await sendDraft(phone)).text,
    });
    await seePaidJob(phone);
  },
);

journey(
  'the same with no network survives reloads, then shows on a second phone',
  async ({signUp, open}) => {
    const account = await signUp(null);
    const phone = await open({account});
    await phone.see('Set up your business');
    await phone.goOffline();
    await setUpBusiness(phone);
    await measureToPaid(phone, {
      send: sendDraftOffline,
      between: () => phone.page.reload(),
    });
    assert.deepEqual(await account.records('job'), []);

    await phone.goOnline();
    await eventually(async () =>
      assert.equal((await account.records('payment')).length, 2),
    );
    await seePaidJob(await open({account}));
  },
);

journey(
  'the sample shows a sketch and a quote, and leaves nothing behind',
  async ({signUp, open}) => {
    const account = await signUp();
    const phone = await open();
    const calls = [];
    phone.page.on(
      'request',
      request => request.resourceType() === 'xhr' && calls.push(request.url()),
    );
    await openSample(phone);
    await goToTab(phone, 'Jobs');
    await phone.tap(/^Kitchen floor/);
    await phone.see('18.80 m²');
    await phone.tap('Finish the quote');
    assertHolds(await sendDraftOffline(phone), [
      'Q-0004',
      'Fern Tiling',
      '18.80 m²',
    ]);
    assert.deepEqual(calls, []);

    await goToTab(phone, 'Home');
    await phone.tap('Leave the sample');
    await phone.signIn(account);
    await phone.see('Add your first customer');
    assert.deepEqual(await account.records('job'), []);
  },
);
