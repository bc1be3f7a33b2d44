// The app's own sync client, with no screens, on storage that outlasts a restart.
import {randomUUID} from 'node:crypto';

import {recordIn, recordsIn} from '../../../core/records/index.js';
import {gzipBody} from '../../../src/native/gzipBody.web.js';
import {createApiClient} from '../../../src/services/sync/apiClient.js';
import {openDeviceStore} from '../../../src/services/sync/deviceStore.js';
import {createMemoryStorage} from '../../../src/services/sync/memoryStorage.js';
import {openReplica} from '../../../src/services/sync/replica.js';
import {createServerRemote} from '../../../src/services/sync/serverRemote.js';
import {syncRound} from '../../../src/services/sync/syncRound.js';
import {toUuidV7} from '../../../src/services/sync/toUuidV7.js';

export const idAsTheAppMakes = () => toUuidV7(randomUUID());

export const apiFor = (serverUrl, account, adapter) => {
  let saved = account;
  const tokens = {
    read: async () => saved,
    save: async next => {
      saved = next;
    },
  };
  return createApiClient({serverUrl, tokens, adapter});
};

export const remoteFor = (serverUrl, account, adapter) =>
  createServerRemote(apiFor(serverUrl, account, adapter), gzipBody);

export const openDevice = async (
  remote,
  {
    role = 'owner',
    storage = createMemoryStorage(),
    newId = idAsTheAppMakes,
    now = () => new Date().toISOString(),
  } = {},
) => {
  const device = {
    storage,
    restart: async () => {
      const store = await openDeviceStore(storage);
      const onChange = () => {};
      device.replica = await openReplica({store, role, newId, now, onChange});
    },
    state: () => device.replica.state(),
    all: type => recordsIn(device.state().recordIndex, type),
    get: (type, id) => recordIn(device.state().recordIndex, type, id),
    change: (type, recordId, fields) =>
      device.replica.commit([{type, recordId, fields}]),
    add: async (type, fields, recordId = newId()) => {
      await device.change(type, recordId, fields);
      return recordId;
    },
    addJob: async () =>
      device.add('job', {
        title: 'Bathroom',
        customerId: await device.add('customer', {
          name: 'Example Customer',
          phone: '07700900123',
        }),
      }),
    send: (type, id) => device.replica.send(type, id, now().slice(0, 10)),
    sync: () => syncRound(device.replica, remote),
  };
  await device.restart();
  return device;
};

/** Two phones of one new account, which have both synced. `client` makes plain requests for it. */
export const openTwoDevices = async server => {
  const client = await server.signUp();
  const open = async () => {
    const device = await openDevice(remoteFor(server.url, client.account));
    await device.sync();
    return device;
  };
  return {a: await open(), b: await open(), client};
};
