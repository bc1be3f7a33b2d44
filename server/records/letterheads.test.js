import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  draftBathroom,
  FERN_TILING,
} from '../../core/documents/testing/bathroom.js';
import {freezeDraft} from '../../core/sending/index.js';
import {digestOf} from '../secrets.js';
import {addDraft, recordOf, serverFor} from '../testing/index.js';

// Exactly the text that 0.1.0 took its digest of.
const SAVED_BY_FIRST_RELEASE = {
  name: 'Fern Tiling',
  legalName: '',
  address: '',
  contactLines: [],
  vatNumber: null,
  bankDetails: 'The old account',
  logoKey: null,
  brandColour: '#1F5F5B',
  layout: 'banner',
  logoOnColour: false,
  paper: 'A4',
  signOff: '',
};

test('a letterhead from before a company’s details is still known, and those details cannot be made up', async t => {
  const server = await serverFor(t);
  const me = await server.signUp();
  await server.app.db
    .insertInto('letterheads')
    .values({
      businessId: me.businessId,
      digest: digestOf(JSON.stringify(SAVED_BY_FIRST_RELEASE)),
    })
    .execute();
  await me.change('business', me.businessId, {
    ...FERN_TILING,
    companyNumber: '00000000',
  });
  const {ledger, quoteId} = draftBathroom();
  const {document} = freezeDraft(
    ledger.recordIndex,
    'quote',
    ledger.get('quote', quoteId),
    ledger.today,
  );
  const printedFor = async business => {
    const id = await addDraft(me, 'quote');
    await me.send('quote', id, {document: {...document, business}});
    return (await recordOf(me, 'quote', id)).frozen.business;
  };
  assert.deepEqual(
    await printedFor(SAVED_BY_FIRST_RELEASE),
    SAVED_BY_FIRST_RELEASE,
  );
  const madeUp = await printedFor({
    ...SAVED_BY_FIRST_RELEASE,
    companyNumber: '11111111',
  });
  assert.equal(madeUp.companyNumber, '00000000');
});
