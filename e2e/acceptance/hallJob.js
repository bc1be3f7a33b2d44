// The starting points of the checks about one job, put on the server over HTTP.
export const TILES = {
  id: 'tiles',
  description: 'Slate tiles',
  qty: 11,
  unit: 'm2',
  unitPrice: 25,
};

export const addHallJob = async account =>
  account.add('job', {
    title: 'Hall floor',
    customerId: await account.add('customer', {
      name: 'Ann Example',
      phone: '07700900123',
    }),
  });

export const openHallJob = async phone => {
  await phone.goToTab('Jobs');
  await phone.tap(/^Hall floor/);
};
