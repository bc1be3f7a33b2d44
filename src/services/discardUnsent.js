// Discards the work that has not reached the server. A record syncs before its picture, so
// any record that refers to a discarded picture is corrected too.
import {businessIn, recordIn} from '~core/records';

const UPLOADED_LOGO = 'kept/uploadedLogo';

/** Called before a new logo is added, so that discarding it can bring the old one back. */
export const noteUploadedLogo = async ({store, replica, pictures}) => {
  const {logoKey = null} = businessIn(replica.state().confirmed);
  if (!pictures.uploads()[logoKey]) {
    await store.write([[UPLOADED_LOGO, logoKey]]);
  }
};

const editsWithout = (key, recordIndex, uploadedLogo) => {
  const business = businessIn(recordIndex);
  if (business.logoKey === key) {
    const logoKey = uploadedLogo === key ? null : uploadedLogo;
    return [{type: 'business', recordId: business.id, fields: {logoKey}}];
  }
  return recordIn(recordIndex, 'photo', key)
    ? [{type: 'photo', recordId: key, remove: true}]
    : [];
};

export const discardUnsent = async ({store, replica, pictures}) => {
  const [uploadedLogo] = await store.get([UPLOADED_LOGO]);
  await replica.discardQueue();
  for (const key of Object.keys(pictures.uploads())) {
    await replica.commit(recordIndex =>
      editsWithout(key, recordIndex, uploadedLogo),
    );
    await pictures.forget(key);
  }
};
