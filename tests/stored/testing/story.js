// The work that pinned data holds: a paid job from months ago, a live one with
// most kinds of event, and a job that was quoted with no signal.
import {
  creditNoteFields,
  earlyInvoiceFields,
  variationEdit,
} from '../../../core/billing/index.js';
import {addDays} from '../../../core/calendar/index.js';
import {starterListEdits} from '../../../core/pricing/index.js';
import {jobRecordsIn} from '../../../core/records/index.js';
import {bodyOf, plainPicture} from '../../../server/testing/index.js';
import {tilersSteps} from '../../../src/services/sample/steps.js';
import {sampleJobs} from '../../../src/services/sample/story.js';
import {TODAY} from './figures.js';
import {leaveUnfinished, meetRefusals} from './unfinished.js';

/**
 * `setDay` moves the clock, `signIn` gives a client for the owner, and `onPhone`
 * runs the whole workspace on the device's store. It ends with work still queued.
 */
export const addStoredJobs = async cast => {
  const {businessId, device, newId, setDay, signIn} = cast;
  const upload = async (...parts) => bodyOf((await signIn()).upload(...parts));
  let day;
  const daysAgo = async days => {
    await device.sync();
    day = addDays(TODAY, -days);
    setDay(day);
  };
  const {replica} = device;
  const tiler = tilersSteps({replica, newId, today: () => day});
  const picture = await plainPicture().png().toBuffer();
  const sendInvoice = async fields => {
    const id = await tiler.add('invoice', fields);
    await device.send('invoice', id);
    return device.get('invoice', id);
  };

  await upload(picture, {id: 'logo'});
  await daysAgo(120);
  await device.change('business', businessId, {
    name: 'Example Tiling',
    logoKey: 'logo',
    vatNumber: 'GB000000000',
    vatRate: 20,
    bankDetails: 'Example Bank, 00-00-00, 00000000',
    terms: 'Example terms.',
  });
  await replica.commit(starterListEdits(newId));
  const jobs = sampleJobs(tiler);

  const hall = await tiler.quote(await tiler.measureAndPrice(jobs.hall));
  await tiler.answer(hall, 'accepted');
  await tiler.pay(await tiler.finishAndInvoice(hall));

  await daysAgo(20);
  const draft = await tiler.measureAndPrice(jobs.bathroom);
  const {jobId} = draft;
  await device.change('quote', draft.id, {depositPercent: 25, detail: 'rooms'});
  await tiler.answer(await tiler.quote(draft), 'accepted');
  const jobRecords = jobRecordsIn(device.state().recordIndex, jobId);
  const deposit = await sendInvoice(earlyInvoiceFields(jobRecords));
  await tiler.pay(deposit);
  await tiler.add('undo', {jobId, factId: await tiler.pay(deposit, 10)});
  const change = {
    jobId,
    description: 'Box in the pipes',
    price: 85,
    supplies: [{id: newId(), description: 'Backer board', qty: 2}],
    agreedOn: day,
    agreedBy: 'Alex Example',
  };
  await replica.commit(recordIndex => [
    variationEdit(recordIndex, change, newId()),
  ]);
  const final = await tiler.finishAndInvoice(draft);
  await sendInvoice(
    creditNoteFields(final, {portion: {basis: 'gross', value: 60}}),
  );
  const dropped = await tiler.add('customer', {name: 'Removed Example'});
  await replica.commit([{type: 'customer', recordId: dropped, remove: true}]);
  await daysAgo(0);
  await meetRefusals({...cast, owner: await signIn()});
  await upload(picture, {id: 'photo', jobId, kind: 'after'});
  await device.sync();
  await replica.markPastJobs();

  await tiler.pay(final, 500);
  await device.change('job', jobId, {notes: 'Typed with no signal.'});
  const kitchen = await tiler.quote(await tiler.measureAndPrice(jobs.kitchen));
  await leaveUnfinished(cast, kitchen.jobId);
};
