import assert from 'node:assert/strict';
import {goToTab} from './steps/account.js';
import {fillIn} from './steps/forms.js';
import {addCustomer, chooseJobOption, addJob} from './steps/jobs.js';
import {looksRight} from './steps/looks.js';
import {eventually, journey} from './support/index.js';

const ZOE = {
  name: 'Zoë Example-Featherstonehaugh of Upper Exampleton',
  phone: '07700900123',
  email: 'a.very.long.address.for.zoe.featherstonehaugh@example.com',
  address: '1 Example Road\nExampleton ZZ1 5AB',
};
const lines = [{id: 'a', description: 'Tiling', qty: 11, unitPrice: 25}];

const standsAt = (phone, step, status) =>
  Promise.all([
    phone.page.getByRole('img', {name: step}).waitFor(),
    phone.see(new RegExp(`^${status}$`)),
  ]);

journey(
  'customers are added, found, archived and deleted, and nothing typed is lost',
  async ({open, signUp}) => {
    const account = await signUp();
    const zoeId = await account.add('customer', ZOE);
    await account.add('job', {customerId: zoeId, title: 'Porch'});
    const phone = await open({account, path: '/?screen=Customers'});

    await phone.tap('New customer');
    await fillIn(phone, {Phone: 'call me', Email: 'sam@', Notes: 'Side gate'});
    await phone.tap('Save customer');
    await phone.see("Enter the customer's name.");
    await phone.see('Enter a phone number in digits');
    await phone.see('Enter an email address');
    await phone.tap('Back');
    await phone.tap('Keep editing');
    assert.equal(await phone.field('Notes').inputValue(), 'Side gate');
    await fillIn(phone, {
      Name: 'Sam Sample',
      Phone: '07700 900-123',
      Email: '',
    });
    await phone.tap('Save customer');
    await phone.see(`Is this ${ZOE.name}?`);
    await phone.tap('Go back');
    await phone.fill('Phone', '+44 (0)7700 900456');
    await phone.tap('Save customer');

    await phone.page.evaluate(() => {
      window.open = url => (window.opened = url);
    });
    await phone.control('+44 7700 900456 Tap to call').waitFor();
    await phone.tap('Edit customer');
    await phone.tap('Delete customer');
    await phone.see('1 customer');
    await phone.tap('Undo');
    await phone.see('2 customers');

    for (const [query, found, other] of [
      ['ZOE', ZOE.name, 'Sam Sample'],
      ['07700 900456', 'Sam Sample', ZOE.name],
      ['zz15ab', ZOE.name, 'Sam Sample'],
    ]) {
      await phone.fill('Search customers', query);
      await phone.gone(other);
      await phone.see(found);
    }
    await looksRight(phone);
    await phone.tap(/^Zoë/);
    await phone.tap(/Tap to email/);
    assert.equal(await phone.page.evaluate('opened'), `mailto:${ZOE.email}`);
    await looksRight(phone);

    await phone.tap('Edit customer');
    assert.equal(await phone.control('Delete customer').count(), 0);
    await phone.tap('Archive customer');
    await phone.see('No customer matches');
    await phone.tap('Archived, 1');
    await phone.tap(/^Zoë/);
    await phone.tap('Restore customer');
    await phone.control('New job').waitFor();
    await eventually(async () =>
      assert.deepEqual(
        (await account.records('customer'))
          .map(({phone: digits, notes, deleted}) => [digits, notes, deleted])
          .sort(),
        [
          ['00447700900456', 'Side gate', false],
          ['07700900123', '', false],
        ],
      ),
    );
  },
);

journey(
  'a job starts in four taps, and its notes save as typed with no signal',
  async ({open, signUp}) => {
    const account = await signUp();
    const phone = await open({account});
    await addCustomer(phone, ZOE);
    await goToTab(phone, 'Home');
    await addJob(phone, {
      customer: {name: 'Sam Sample', email: 'sam@example.com'},
      title: 'Utility room',
      siteAddress: '2 Sample Street',
    });
    await goToTab(phone, 'Home');

    await phone.tap('New job');
    await phone.tap('Create job');
    await phone.see('Choose a customer, or add a new one.');
    await phone.see('Give the job a title.');
    await looksRight(phone);
    await phone.tap(/^Sam Sample/);
    const site = () => phone.field('Site address').inputValue();
    assert.equal(await site(), '2 Sample Street');
    await phone.tap('Change customer');
    await phone.tap('Back');

    await phone.goOffline();
    for (const name of ['New job', /^Zoë/, 'Bathroom', 'Create job']) {
      await phone.tap(name);
    }
    await standsAt(phone, 'Step 1 of 5', 'Enquiry');
    await phone.see('1 Example Road, Exampleton ZZ1 5AB');
    await phone.fill('Job notes', 'Key under the pot');
    await phone.see(/^Saved$/);
    await phone.page.reload();
    assert.equal(
      await phone.field('Job notes').inputValue(),
      'Key under the pot',
    );
    await looksRight(phone);
    await phone.tap('Back');
    await phone.see(/Offline · \d+ to sync/);
    await phone.goOnline();
    await phone.see('All saved');

    const job = (await account.records('job')).find(
      ({title}) => title === 'Bathroom',
    );
    assert.equal(job.notes, 'Key under the pot');
    await phone.tap('2 Enquiry');
    await phone.tap(/^Bathroom/);
    await account.change('job', job.id, {notes: 'Key with the neighbour'});
    await phone.goOffline();
    await phone.goOnline();
    await eventually(async () =>
      assert.equal(
        await phone.field('Job notes').inputValue(),
        'Key with the neighbour',
      ),
    );
    await chooseJobOption(phone, 'Delete job');
    await phone.tap('Delete job');
    await phone.see(/^1 job$/);
  },
);

journey(
  'Job Detail leads, every move is taken back, and a lost job is quoted again',
  async ({open, signUp}) => {
    const account = await signUp();
    const customerId = await account.add('customer', ZOE);
    const jobId = await account.add('job', {customerId, title: 'Kitchen'});
    const quoteId = await account.add('quote', {jobId, lines});
    await account.send('quote', quoteId);
    await account.add('decision', {jobId, quoteId, outcome: 'accepted'});
    const phone = await open({account});

    await phone.tap('1 Accepted');
    await looksRight(phone);
    await phone.tap(/^Kitchen.*£330\.00 Accepted$/);
    await standsAt(phone, 'Step 3 of 5', 'Accepted');
    await phone.tap('Mark started');
    await phone.see('Have they asked you to start?');
    await phone.tap('Mark started');
    await phone.see('Job marked started.');
    await phone.tap('Mark complete');
    await standsAt(phone, 'Step 4 of 5', 'Complete');
    await phone.see('Job marked complete.');
    await phone.tap('Undo');
    await standsAt(phone, 'Step 3 of 5', 'In progress');
    await chooseJobOption(phone, 'Take back “started”');
    await chooseJobOption(phone, 'Take back “accepted”');
    await phone.tap('Take it back');
    await standsAt(phone, 'Step 2 of 5', 'Quoted');

    await goToTab(phone, 'Home');
    await phone.control(/^Awaiting reply, .* 1 quote$/).waitFor();
    await phone.tap('1 Quoted');
    await phone.tap(/^Kitchen/);
    await chooseJobOption(phone, 'Mark lost');
    await standsAt(phone, 'Step 2 of 5', 'Lost');
    await phone.tap('Quote again');
    await eventually(async () => {
      const again = (await account.records('quote')).find(
        ({number}) => !number,
      );
      assert.equal(again?.revisionOf, quoteId);
      assert.equal(again.lines[0].unitPrice, 25);
    });
  },
);

journey(
  'typing is kept through a reload in the same instant',
  async ({signUp, open}) => {
    const phone = await open({account: await signUp()});
    await phone.tap('Add your first customer');
    await phone.field('Name').evaluate(field =>
      field.addEventListener('input', () =>
        setTimeout(() => {
          location.reload();
          // The page is busy until it goes, so it hears nothing back from its store.
          for (const until = Date.now() + 300; Date.now() < until;);
        }),
      ),
    );
    await phone.fill('Name', 'Pat Example');
    await phone.see('What you had typed here is back');
    assert.equal(await phone.field('Name').inputValue(), 'Pat Example');
  },
);
