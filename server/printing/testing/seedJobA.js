import {
  EXAMPLE_CUSTOMER,
  FERN_TILING,
  JOB_A_AREA,
  JOB_A_QUOTE,
  JOB_A_TAKE_OFFS,
} from '../../../core/documents/testing/jobA.js';

/** Gives a signed-in client's business the worked bathroom, as a draft quote. */
export const seedJobA = async client => {
  await client.change('business', client.businessId, FERN_TILING);
  const customerId = await client.add('customer', EXAMPLE_CUSTOMER);
  const jobId = await client.add('job', {customerId, title: 'Family bathroom'});
  const areaId = await client.add('area', {jobId, ...JOB_A_AREA});
  for (const takeOff of JOB_A_TAKE_OFFS) {
    await client.add('takeOff', {jobId, areaId, ...takeOff});
  }
  const quoteId = await client.add('quote', {jobId, ...JOB_A_QUOTE});
  return {customerId, jobId, quoteId};
};
