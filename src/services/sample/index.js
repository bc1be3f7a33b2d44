// The sample business. It is saved to a server in memory, through the same rules as real work.
import {addDays, dayAt} from '~core/calendar';
import {newId} from '~utils/newId';
import {openDeviceStore} from '../sync/deviceStore';
import {createMemoryStorage} from '../sync/memoryStorage';
import {openReplica} from '../sync/replica';
import {createMemoryRemote} from '../sync/memoryRemote';
import {syncRound} from '../sync/syncRound';
import {sampleSetUp} from './business';
import {tilersSteps} from './steps';
import {addSampleJobs} from './story';

export const SAMPLE_ACCOUNT = {
  userId: 'sample',
  businessId: 'sample',
  email: 'sample@example.com',
  role: 'owner',
  isSample: true,
};

export const openSampleServer = async () => {
  const {businessId, role} = SAMPLE_ACCOUNT;
  const today = dayAt(Date.now(), 'Europe/London');
  // The sample's dates count back from today, so they never look old.
  let day = null;
  const now = () => (day ? `${day}T09:00:00.000Z` : new Date().toISOString());
  const server = createMemoryRemote({businessId, newId, now});
  const store = await openDeviceStore(createMemoryStorage());
  const replica = await openReplica({
    store,
    role,
    newId,
    now,
    onChange: () => {},
  });
  const daysAgo = async days => {
    await syncRound(replica, server);
    day = addDays(today, -days);
  };

  await daysAgo(42);
  await replica.commit(sampleSetUp(businessId, newId));
  await addSampleJobs(tilersSteps({replica, newId, today: () => day}), daysAgo);
  await syncRound(replica, server);
  day = null;
  return server;
};
