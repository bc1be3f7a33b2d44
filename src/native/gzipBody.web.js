// The body for a request that has `Content-Encoding: gzip`.
export const gzipBody = text =>
  new Response(
    new Response(text).body.pipeThrough(new CompressionStream('gzip')),
  ).arrayBuffer();
