// From a draft quote to the customer's answer, and all that can go wrong on the way.
import assert from 'node:assert/strict';
import {rectanglePoints} from '../core/geometry/index.js';
import {EXTRAS, HEATING} from '../core/quotes/testing/extras.js';
import {seedBathroom} from '../server/printing/testing/seedBathroom.js';
import {faultsInFit, looksRight, setTextSize} from './steps/looks.js';
import {
  acceptOnline,
  markDeclined,
  openAsCustomer,
  quotePath,
  SEND_IT,
  sendDraft,
  sendDraftOffline,
  sign,
} from './steps/quotes.js';
import {eventually, journeysWith, seriousFindings} from './support/index.js';

// Only ever written into links: the tests open each link's path on the local server.
const journey = journeysWith({PUBLIC_URL: 'https://quotes.example.com'});

const openBathroom = async ({signUp, open}, prepare) => {
  const account = await signUp();
  const job = await seedBathroom(account);
  await prepare?.(account, job);
  const phone = await open({account, path: quotePath(job.quoteId)});
  await phone.see('Tile the walls');
  return {account, phone, ...job};
};

const withExtras = (account, {quoteId}) =>
  account.change('quote', quoteId, {lines: EXTRAS});

const linkIn = message => /https:\S+/.exec(message)[0];

journey(
  'the customer ticks an extra and accepts, and the job follows',
  async stage => {
    const {account, phone, jobId} = await openBathroom(stage, withExtras);
    await phone.fill('Not included', 'Moving the radiator.');
    await phone.fill('Deposit', '120');
    await phone.tap('Send');
    await phone.see('Deposit: Enter a number from 0 to 100 %.');
    await phone.fill('Deposit', '25');
    await looksRight(phone);

    const {fileName, text, message} = await sendDraft(phone);
    assert.equal(fileName, 'Quote Q-0001 Fern Tiling.pdf');
    for (const printed of ['£2,286.62', '£571.66', 'radiator', 'cancel']) {
      assert.ok(text.includes(printed), printed);
    }
    assert.match(message, /quote Q-0001 for Family bathroom.*£2,286\.62/);
    await phone.see('Locked as it was sent');
    assert.equal(await phone.control('Free text').count(), 0);

    const link = linkIn(message);
    const reader = await openAsCustomer(stage.open, link, {
      javaScriptEnabled: true,
    });
    assert.deepEqual(await seriousFindings(reader.page), []);
    await reader.page.setViewportSize({width: 320, height: 568});
    await setTextSize(reader, 2);
    assert.deepEqual(await faultsInFit(reader), []);
    const customer = await openAsCustomer(stage.open, link);
    const extra = name => customer.page.getByRole('checkbox', {name});
    await extra('Marble').check();
    await customer.see('£2,370.62');
    await extra('Slate').check();
    await customer.see('not both');
    await extra('Slate').uncheck();
    await extra('Marble').uncheck();
    await acceptOnline(customer, {name: 'Zoë Example', extras: ['Underfloor']});
    await customer.see('£2,670.62');

    await phone.page.reload();
    await phone.see('Accepted online by Zoë Example');
    await phone.see('With Underfloor heating');
    await phone.see('Opened online');
    await phone.see('£2,670.62');
    await looksRight(phone);
    await phone.tap('Back');
    await phone.see('Answered online');
    await phone.page.goto(`/?screen=JobDetail&jobId=${jobId}`);
    await phone.see('The customer has said yes.');
    assert.deepEqual((await account.records('decision'))[0].extraIds, [
      'heating',
    ]);
  },
);

journey(
  'a missing contact and a cancelled share each leave a next step',
  async stage => {
    const {account, phone} = await openBathroom(stage, (me, {customerId}) =>
      me.change('customer', customerId, {phone: null}),
    );
    await phone.cancelShares();
    await phone.tap('Send');
    await phone.tap(SEND_IT);
    await phone.see('Enter a phone number or an email.');
    await phone.fill('Email', 'zoe@');
    await phone.tap(SEND_IT);
    await phone.see('Enter an email address');
    await looksRight(phone);
    await phone.fill('Email', 'zoe@example.com');
    await phone.fill('Message', 'As promised, Zoë.');
    await phone.tap(SEND_IT);
    await phone.see('Not shared yet');

    await phone.page.reload();
    const again = await phone.shared(() => phone.tap('Share again'));
    assert.match(again.message, /^As promised, Zoë\.\s+See it .* https:/);
    assert.match(again.text, /Q-0001/);
    await phone.gone('Not shared yet');
    assert.equal((await account.records('business'))[0].nextQuoteNo, 2);
    assert.equal(
      (await account.records('customer'))[0].email,
      'zoe@example.com',
    );

    await phone.tap('Back');
    await phone.tap('Remind Zoë Example about Q-0001');
    await phone.tap('Share reminder');
    await phone.see('Reminded today');
    assert.match(
      await phone.clipboard(),
      /chance to look at quote Q-0001.*https:/s,
    );
  },
);

journey(
  'an offline send is offered its link, or told that its number was taken',
  async stage => {
    const lines = [{id: 'line', description: 'Tile the walls', unitPrice: 50}];
    const {account, phone, jobId} = await openBathroom(stage, (me, job) =>
      me.add('quote', {jobId: job.jobId, lines}, 'second'),
    );
    await phone.goOffline();
    assert.match(await sendDraftOffline(phone), /Q-0001/);
    await phone.tap('They have it');
    await phone.goOnline();
    await phone.see('The link is ready');
    await phone.tap('Share link');
    await phone.gone('The link is ready');
    assert.match(
      await phone.clipboard(),
      /Q-0001 .* https:\/\/quotes\.example/,
    );

    await phone.page.goto(quotePath('second'));
    await phone.see('Draft quote');
    await phone.goOffline();
    await account.send('quote', await account.add('quote', {jobId, lines}));
    assert.match(await sendDraftOffline(phone), /Q-0002/);
    await phone.tap('They have it');
    await phone.tap('Back');
    await phone.goOnline();
    await phone.see('Q-0002 is now Q-0003');
    await phone.page.reload();
    const resent = await phone.shared(() => phone.tap('Resend as Q-0003'));
    assert.match(resent.fileName, /Q-0003/);
    assert.match(resent.message, /^This replaces the copy numbered Q-0002/);
    await phone.gone('Q-0002 is now Q-0003');
  },
);

journey(
  'a remeasure offers a revision, which is signed on the phone and copied',
  async stage => {
    const {account, phone} = await openBathroom(stage, async (me, job) => {
      const {jobId, quoteId, customerId} = job;
      const floor = {jobId, name: 'Floor', points: rectanglePoints(3.37, 1)};
      await me.add('area', floor, 'floor');
      const source = {kind: 'area', areaId: 'floor', zoneId: 'main'};
      await me.change('quote', quoteId, {lines: [{id: 'line-1', source}]});
      await withExtras(me, job);
      await me.send('quote', quoteId);
      await me.change('area', 'floor', {points: rectanglePoints(2, 2)});
      await me.add('job', {customerId, title: 'En suite'});
    });
    await phone.see('Tile the floor: 3.37 m² to 4.00 m²');
    await phone.see('£2,286.62');
    await phone.tap('Make a revision');
    await phone.see('Total £2,286.62 to £2,324.42');
    const {fileName, text} = await sendDraft(phone);
    assert.match(fileName, /Q-0001-2/);
    assert.match(text, /This replaces Q-0001/);

    await markDeclined(phone, 'Too dear');
    await phone.see('Too dear');
    await phone.tap('More');
    await phone.tap('Correct the answer');
    await phone.tap('No answer yet');
    await phone.tap('Sign on this phone');
    await phone.tap(/^Marble/);
    await phone.tap('Accept quote');
    await phone.see('Sign in the box to accept.');
    await sign(phone);
    await looksRight(phone);
    await phone.tap('Accept quote');
    await phone.see('Accepted and signed by Zoë Example');
    await phone.see('£2,408.42');
    await eventually(async () => {
      const {signature} = (await account.records('decision')).find(
        ({via}) => via === 'signature',
      );
      assert.ok(signature.split('L').length > 10);
    });

    await phone.tap('More');
    await phone.tap('Copy to another job');
    await phone.tap(/^En suite/);
    await phone.see('Zoë Example · En suite');
    await phone.see('£2,324.42');
  },
);

/** How far from the left each of `parts` is drawn, within one element's text. */
const leftEdgesOf = (locator, parts) =>
  locator.evaluate((element, wanted) => {
    const [node] = element.childNodes;
    return wanted.map(part => {
      const range = element.ownerDocument.createRange();
      range.setStart(node, node.data.indexOf(part));
      range.setEnd(node, node.data.indexOf(part) + part.length);
      return range.getBoundingClientRect().left;
    });
  }, parts);

journey(
  'with six extras the total is shown before it binds, and a Hebrew name leaves the figures in order',
  async stage => {
    const more = [1, 2, 3].map(at => ({
      ...HEATING,
      id: `rail-${at}`,
      description: `Towel rail ${at}`,
    }));
    const {account, phone, quoteId} = await openBathroom(
      stage,
      async (me, job) => {
        await me.change('quote', job.quoteId, {lines: [...EXTRAS, ...more]});
        await me.change('customer', job.customerId, {name: 'שרה'});
        await me.change('job', job.jobId, {title: '12 High Street'});
      },
    );
    const [name, number] = await leftEdgesOf(
      phone.text(/שרה.*12 High/).first(),
      ['שרה', '12'],
    );
    assert.ok(name < number);

    const {link} = await account.send('quote', quoteId);
    const customer = await openAsCustomer(stage.open, `${link}/`);
    await customer.page.getByRole('checkbox', {name: 'Towel rail 3'}).check();
    await customer.fill('Your full name', 'Sarah Example');
    await customer.tap('Accept quote');
    await customer.see('Check your total');
    assert.deepEqual(await account.records('decision'), []);
    await customer.tap('Accept for £2,670.62');
    await customer.see('Accepted. Thank you.');
    assert.deepEqual((await account.records('decision'))[0].extraIds, [
      'rail-3',
    ]);
  },
);
