// What the screens show when two phones changed one thing.
import {waitFor} from '@testing-library/react-native';
import {
  fill,
  goOffline,
  goOnline,
  gone,
  renderApp,
  see,
  signUp,
  tap,
} from './testing';

const serverHas = (account, type, fields) =>
  waitFor(async () =>
    expect(await account.records(type)).toMatchObject([fields]),
  );

const square = (x, y, width, depth) => [
  {x, y},
  {x: x + width, y},
  {x: x + width, y: y + depth},
  {x, y: y + depth},
];

const openJob = async prepare => {
  const account = await signUp();
  const customerId = await account.add('customer', {name: 'Pat'});
  const jobId = await account.add('job', {
    customerId,
    title: 'Hallway',
    siteAddress: '3 Mill Row',
  });
  const prepared = await prepare?.(account, jobId);
  await renderApp({account});
  await tap(/^Jobs/);
  await tap(/Hallway/);
  return {account, jobId, prepared};
};

test('both site addresses are shown, and one tap takes the other', async () => {
  const {account, jobId} = await openJob();
  await goOffline();
  await tap(/^3 Mill Row/);
  await fill('Site address', 'Flat 2, 3 Mill Row');
  await tap('Save job');
  await account.change('job', jobId, {siteAddress: '3 Mill Row, gate 1966'});
  await goOnline();
  await see('Site address: changed on two phones');
  await see('3 Mill Row, gate 1966');

  await tap('Use this instead');
  await gone('changed on two phones');
  await serverHas(account, 'job', {siteAddress: '3 Mill Row, gate 1966'});

  await tap('Undo');
  await tap('Back');
  await tap(/^Home/);
  await tap('Check and choose');
  await tap('Keep this');
  await see('Nothing to check');
  await serverHas(account, 'job', {siteAddress: 'Flat 2, 3 Mill Row'});
});

test('an unsaved new name keeps the island that another phone subtracted meanwhile', async () => {
  const {account, prepared: areaId} = await openJob((owner, jobId) =>
    owner.add('area', {jobId, name: 'Kitchen', points: square(0, 0, 4, 2.75)}),
  );
  await tap(/^Kitchen/);
  await tap('More');
  await tap('Name this area');
  await fill('Area name', 'Kitchen diner');
  await tap('Done');
  await tap('Back');
  await account.change('area', areaId, {cutouts: [square(1, 1, 1, 1)]});
  await goOffline();
  await goOnline();
  await see('10.00 m²');

  await tap(/^Kitchen/);
  await tap('Save area');
  await see('Kitchen diner saved: 10.00 m²');
  await serverHas(account, 'area', {
    name: 'Kitchen diner',
    cutouts: [square(1, 1, 1, 1)],
  });
  await gone('changed on two phones');
});

test('a job that was deleted with no signal stays, and says why, when another phone has added to it', async () => {
  const {account, jobId} = await openJob();
  await goOffline();
  await tap('Job options');
  await tap('Delete job');
  await tap('Delete job');
  await account.change('job', jobId, {notes: 'Key under pot'});
  await goOnline();
  await see('Another phone has worked on it');
  await tap(/Hallway/);
});
