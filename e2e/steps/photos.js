// Job photos. These steps need only the phone methods that both Chromium and Jest have.

/** A job made over HTTP. Gives its id. */
export const seedJob = async (account, job, customer) => {
  const customerId = await account.add('customer', {
    name: 'Ann Example',
    phone: '07700900456',
    ...customer,
  });
  return account.add('job', {customerId, title: 'Porch floor', ...job});
};

/** From any screen to Job Detail. */
export const openJob = async (phone, title = 'Porch floor') => {
  await phone.goToTab('Jobs');
  await phone.tap(new RegExp(`^${title}`));
};

/** On Job Detail, with the camera. */
export const takePhotos = async (phone, count) => {
  await phone.tap('Take photos with camera');
  for (let taken = 1; taken <= count; taken++) {
    await phone.tap('Take photo');
    await phone.see(new RegExp(`^${taken} photos? saved`));
  }
  await phone.tap('Close');
};
