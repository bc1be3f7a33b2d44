import {
  EXAMPLE_CUSTOMER,
  FERN_TILING,
  BATHROOM_AREA,
  BATHROOM_QUOTE,
  bathroomChoices,
} from '../../../core/documents/testing/bathroom.js';

/** Gives a signed-in client's business the worked bathroom, as a draft quote. */
export const seedBathroom = async client => {
  await client.change('business', client.businessId, FERN_TILING);
  const customerId = await client.add('customer', EXAMPLE_CUSTOMER);
  const jobId = await client.add('job', {customerId, title: 'Family bathroom'});
  const areaId = await client.add('area', {jobId, ...BATHROOM_AREA});
  const quoteId = await client.add('quote', {
    jobId,
    choices: bathroomChoices(areaId),
    ...BATHROOM_QUOTE,
  });
  return {customerId, jobId, quoteId};
};
