// The app's own workspace, with its pictures and device state, and no screens.
import {register} from 'node:module';
import {gzipBody} from '../../../src/native/gzipBody.web.js';
import {createMemoryStorage} from '../../../src/services/sync/memoryStorage.js';
import {createServerRemote} from '../../../src/services/sync/serverRemote.js';
import {apiFor} from './device.js';

register('./appModules.js', import.meta.url);

/** Imports a file of `src` that uses its aliases. */
export const importFromApp = path => import(`../../../src/${path}`);

const {openWorkspace} = await importFromApp('services/workspace.js');

/** Its pictures are kept in `folder`. Close it, or its retries keep the process alive. */
export const openPhone = async (
  serverUrl,
  account,
  {folder, storage = createMemoryStorage(), adapter},
) => {
  const api = apiFor(serverUrl, account, adapter);
  let state;
  const workspace = await openWorkspace({
    storage,
    folder,
    api,
    role: account.role,
    remote: createServerRemote(api, gzipBody),
    onState: next => (state = next),
    onRound: () => {},
    onFault: () => {},
    onShutOut: () => {},
  });
  return {
    ...workspace,
    storage,
    state: () => state,
    syncWithPhotos: async () => {
      await workspace.sync();
      await workspace.pictures.uploadPhotos();
    },
  };
};
