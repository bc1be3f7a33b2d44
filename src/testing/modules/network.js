// The native side of React Native's XMLHttpRequest, which makes real requests to the test server.
import {Blob, Buffer} from 'node:buffer';
import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {gzipSync} from 'node:zlib';
import {DeviceEventEmitter, Platform} from 'react-native';
import {device} from '../device';

// Node's own, taken before React Native's replace them.
const {fetch, FormData, Response} = global;

const inFlight = new Map();
let lastId = 0;

export const abortRequests = () => inFlight.forEach(request => request.abort());

export const deviceFetch = async (url, request) => {
  const {origin, pathname} = new URL(url);
  if (
    !device.isConnected ||
    origin !== process.env.TEST_SERVER_URL ||
    device.drops(pathname, request)
  ) {
    throw new Error('The network cannot be reached.');
  }
  if (device.isServerFull && request.method === 'POST') {
    return Response.json(
      {message: "The server's disk is full."},
      {status: 507},
    );
  }
  return fetch(url, request);
};

const formOf = parts => {
  const form = new FormData();
  for (const {fieldName, string, uri, name, type} of parts) {
    if (string !== undefined) {
      form.append(fieldName, string);
    } else if (uri && (type || Platform.OS === 'ios')) {
      form.append(
        fieldName,
        new Blob([readFileSync(fileURLToPath(uri))], {type}),
        name,
      );
    } else {
      throw new Error(
        'A binary FormData part needs a uri and a content-type header.',
      );
    }
  }
  return form;
};

const requestOf = ({method, headers, data}) => {
  const {'content-type': type, ...others} = headers;
  if (Platform.OS === 'android' && !type && (data.string || data.base64)) {
    throw new Error('Payload is set but no content-type header specified');
  }
  if (data.string && headers['content-encoding'] === 'gzip') {
    return {method, headers, body: gzipSync(data.string)};
  }
  if (!data.formData) {
    return {
      method,
      headers,
      body: data.base64 ? Buffer.from(data.base64, 'base64') : data.string,
    };
  }
  if (Platform.OS === 'android' && type && !type.startsWith('multipart/')) {
    throw new Error(`multipart != ${type}`);
  }
  return {method, headers: others, body: formOf(data.formData)};
};

const perform = async (id, query) => {
  const request = new AbortController();
  const emit = (event, ...values) =>
    request.signal.aborted || DeviceEventEmitter.emit(event, [id, ...values]);
  inFlight.set(id, request);
  // Yield first, so that XMLHttpRequest has the request's id before any event for it.
  await null;
  try {
    const reply = await deviceFetch(query.url, {
      ...requestOf(query),
      signal: request.signal,
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    emit(
      'didReceiveNetworkResponse',
      reply.status,
      Object.fromEntries(reply.headers),
      reply.url,
    );
    emit(
      'didReceiveNetworkData',
      bytes.toString(query.responseType === 'base64' ? 'base64' : 'utf8'),
    );
    emit('didCompleteNetworkResponse', '', false);
  } catch (error) {
    emit('didCompleteNetworkResponse', error.message, false);
  } finally {
    inFlight.delete(id);
  }
};

const sendRequest = {
  ios: (query, giveId) => {
    giveId(++lastId);
    perform(lastId, query);
  },
  android: (method, url, id, headers, data, responseType) => {
    perform(id, {
      method,
      url,
      headers: Object.fromEntries(headers),
      data,
      responseType,
    });
  },
};

const eventEmitterStubs = {addListener: () => {}, removeListeners: () => {}};

export const Networking = {
  ...eventEmitterStubs,
  sendRequest: (...request) => sendRequest[Platform.OS](...request),
  abortRequest: id => inFlight.get(id)?.abort(),
};

const connection = () => ({
  type: device.isConnected ? 'wifi' : 'none',
  isConnected: device.isConnected,
  details: null,
});

export const RNCNetInfo = {
  ...eventEmitterStubs,
  configure: () => {},
  getCurrentState: async () => connection(),
};

export const changeConnection = isConnected => {
  device.isConnected = isConnected;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connection());
};
