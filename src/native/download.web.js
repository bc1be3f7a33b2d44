// Fetches a file as a Blob, which a browser moves to the disk when it is large.
export const downloadFile = async ({url, headers, name, mimeType}) => {
  const reply = await fetch(url, {headers, cache: 'no-store'});
  if (!reply.ok) {
    throw new Error(`The server answered ${reply.status}.`);
  }
  return new File([await reply.blob()], name, {type: mimeType});
};
