// React Native gzips a text body itself, off the JavaScript thread, when the
// request has `Content-Encoding: gzip`.
export const gzipBody = async text => text;
