// Fetches a file as a Blob, which a browser moves to the disk when it is large.
export const downloadFile = async ({
  url,
  headers,
  name,
  mimeType,
  signal,
  onBytes,
}) => {
  const reply = await fetch(url, {headers, signal, cache: 'no-store'});
  if (!reply.ok) {
    throw new Error(`The server answered ${reply.status}.`);
  }
  let received = 0;
  const counter = new TransformStream({
    transform: (chunk, stream) => {
      received += chunk.length;
      onBytes(received);
      stream.enqueue(chunk);
    },
  });
  const blob = await new Response(reply.body.pipeThrough(counter)).blob();
  return new File([blob], name, {type: mimeType});
};
