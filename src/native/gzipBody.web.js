// The body for a request that has `Content-Encoding: gzip`.
export const gzipBody = text =>
  new Response(
    new Blob([text]).stream().pipeThrough(new CompressionStream('gzip')),
  ).arrayBuffer();
