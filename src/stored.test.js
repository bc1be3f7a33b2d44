// The app starts with no signal on each release's device store, and its screens find all that was kept.
import {cpSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {folderOf, saveOnDevice, storageOf} from '~services/deviceMemory';
import {openJob} from '../e2e/steps/photos';
import {goOffline, renderApp, see, tap} from './testing';
import {phone} from './testing/acceptance';
import {folders} from './testing/device';

const STORED = join(__dirname, '../tests/stored');
const RELEASES = readdirSync(STORED).filter(name => /^\d/.test(name));

const ACCOUNT = {
  userId: 'owner',
  businessId: 'pinned',
  email: 'owner@example.com',
  role: 'owner',
  serverUrl: process.env.TEST_SERVER_URL,
};

test.each(RELEASES)(
  'what %s left unfinished is there to carry on with',
  async release => {
    const pathOf = name => join(STORED, release, name);
    const stored = JSON.parse(readFileSync(pathOf('device.json'), 'utf8'));
    await storageOf(ACCOUNT).setMany(stored);
    cpSync(pathOf('pictures'), join(folders.documents, folderOf(ACCOUNT)), {
      recursive: true,
    });
    await saveOnDevice('account', ACCOUNT);
    await goOffline();
    await renderApp();

    await openJob(phone, 'Kitchen floor');
    await phone.offers(/^Before photo 1/);
    await see('Has changes that are not saved yet');
    await tap(/^Unfinished sketch/);
    await tap('Save area');
    await see('Bathroom saved: floor 3.37 m², walls 17.20 m²');
    await tap(/^Price Bathroom: Floor/);
    await see('Porcelain floor tile');

    await phone.goToTab('Home');
    await tap('See what happened');
    await see('Q-0003 has been sent, so it must be kept.');
  },
);
