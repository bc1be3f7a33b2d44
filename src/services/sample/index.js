// The sample business, written into the stand-in as a phone would write it.
import {newId} from '~utils/newId';
import {createStandIn} from '../sync/standIn';

export const SAMPLE_ACCOUNT = {
  userId: 'sample',
  businessId: 'sample',
  email: 'sample@example.com',
  role: 'owner',
  isSample: true,
};

export const openSampleServer = async () => {
  const {businessId} = SAMPLE_ACCOUNT;
  const now = () => new Date().toISOString();
  const server = createStandIn({businessId, newId, now});
  await server.push([
    {
      id: newId(),
      type: 'business',
      recordId: businessId,
      fields: {name: 'Fern Tiling', vatNumber: 'GB 000 0000 00', vatRate: 20},
    },
  ]);
  return server;
};
