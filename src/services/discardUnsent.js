// Throws away the work that the server lacks. A record reaches the server before its
// picture does, so a record that names a discarded picture is put right too.
import {businessIn, recordIn} from '~core';

const UPLOADED_LOGO = 'kept/uploadedLogo';

/** Called before a new logo is added, so that discarding it can bring the old one back. */
export const noteUploadedLogo = async ({store, replica, pictures}) => {
  const {logoKey = null} = businessIn(replica.state().confirmed);
  if (!pictures.uploads()[logoKey]) {
    await store.write([[UPLOADED_LOGO, logoKey]]);
  }
};

const editsWithout = (key, books, uploadedLogo) => {
  const business = businessIn(books);
  if (business.logoKey === key) {
    const logoKey = uploadedLogo === key ? null : uploadedLogo;
    return [{type: 'business', recordId: business.id, fields: {logoKey}}];
  }
  return recordIn(books, 'photo', key)
    ? [{type: 'photo', recordId: key, remove: true}]
    : [];
};

export const discardUnsent = async ({store, replica, pictures}) => {
  const [uploadedLogo] = await store.get([UPLOADED_LOGO]);
  await replica.discardQueue();
  for (const key of Object.keys(pictures.uploads())) {
    await replica.commit(books => editsWithout(key, books, uploadedLogo));
    await pictures.forget(key);
  }
};
