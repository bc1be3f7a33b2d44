// What a phone holds beside its records: a refused change, pictures still to go, and device state.
import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {exampleAreas} from '../../../core/geometry/index.js';
import {reusableChoicesOf} from '../../../core/pricing/index.js';
import {recordsIn} from '../../../core/records/index.js';
import {plainPicture, TILES} from '../../../server/testing/index.js';
import {importFromApp} from '../../sync/testing/phone.js';

const {draftFrom} = await importFromApp('hooks/sketch/areaDraft.js');

const pick = async (folder, bytes) => {
  const uri = join(folder, 'picked');
  await writeFile(uri, bytes);
  return {uri, mimeType: 'image/png'};
};

/** The phone deletes a draft that another has just sent, and takes a photo that the server cannot read. */
export const meetRefusals = async ({device, owner, onPhone, scratch}) => {
  const [{id: customerId}] = device.all('customer');
  const jobId = await device.add('job', {customerId, title: 'Porch'});
  const recordId = await device.add('quote', {jobId, lines: [TILES]});
  await device.sync();
  await owner.send('quote', recordId);
  await device.replica.commit([{type: 'quote', recordId, remove: true}]);
  await onPhone(async phone => {
    await phone.pictures.addPhoto(await pick(scratch, 'Damaged'), {jobId});
    await phone.syncWithPhotos();
  });
};

/** With no signal. The keys and values are those that the screens keep. */
export const leaveUnfinished = ({onPhone, scratch}, jobId) =>
  onPhone(async ({pictures, keep, state}) => {
    const picked = await pick(scratch, await plainPicture().png().toBuffer());
    await pictures.addPhoto(picked, {jobId, kind: 'before'});
    await pictures.addLogo(picked);

    const latest = type => recordsIn(state().recordIndex, type).at(-1);
    const area = latest('area');
    const quote = latest('quote');
    const kept = {
      [`sketch:${area.id}`]: {
        draft: {...draftFrom(area), name: 'Kitchen and pantry'},
        base: area.version,
      },
      [`sketch:new:${jobId}`]: {
        draft: draftFrom(exampleAreas().bathroom),
        base: null,
      },
      'choices for a floor': {...reusableChoicesOf(quote.choices[0]), jobId},
      [`message:${quote.id}`]: {message: 'As promised.', number: quote.number},
      paymentMethod: 'cash',
      hidesMargin: true,
    };
    for (const [key, value] of Object.entries(kept)) {
      await keep(key, value);
    }
  });
