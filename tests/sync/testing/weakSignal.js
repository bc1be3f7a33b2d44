// An axios adapter to the real server over a slow connection, on a clock that the test owns,
// so minutes pass at once. As on a phone, a body counts as uploaded as soon as it is handed over.
import {gzipSync} from 'node:zlib';
import axios, {AxiosError, CanceledError} from 'axios';

const HEADER_BYTES = 500;

const bytesOf = async ({data, headers}) => {
  if (!(data instanceof FormData)) {
    return {
      payload: data ? Buffer.from(data) : undefined,
      headers: headers.toJSON(),
    };
  }
  const form = new Response(data);
  headers.setContentType(form.headers.get('content-type'));
  return {
    payload: Buffer.from(await form.arrayBuffer()),
    headers: headers.toJSON(),
  };
};

/**
 * `link.fault(config)` may give 'hang', 'drop' or 'loseReply' for a request.
 * `link.requests` lists each as `{method, url, params, bytes, ms, isAnswered}`.
 */
export const weakSignalTo = (server, t, kbitPerSecond = 20) => {
  t.mock.timers.enable({apis: ['setTimeout', 'Date'], now: Date.now()});
  const link = {kbitPerSecond, fault: () => null, requests: []};

  const cross = (bytes, {signal}, eachSecond) => {
    for (let ms = (bytes * 8) / link.kbitPerSecond; ms > 0; ms -= 1000) {
      t.mock.timers.tick(Math.ceil(Math.min(ms, 1000)));
      if (signal.aborted) {
        throw new CanceledError();
      }
      eachSecond?.();
    }
  };

  const exchange = async (config, request) => {
    const {payload, headers} = await bytesOf(config);
    const fault = link.fault(config);
    const broken = new AxiosError('Network Error', 'ERR_NETWORK', config);
    request.bytes = payload?.length ?? 0;
    if (payload) {
      config.onUploadProgress({loaded: payload.length});
    }
    cross(fault === 'hang' ? Infinity : request.bytes + HEADER_BYTES, config);
    if (fault === 'drop') {
      throw broken;
    }
    const url = axios.getUri({...config, baseURL: ''});
    const reply = await server.app.inject({
      method: config.method,
      url,
      headers,
      payload,
    });
    if (fault === 'loseReply') {
      throw broken;
    }
    cross(
      gzipSync(reply.rawPayload).length + HEADER_BYTES,
      config,
      config.onDownloadProgress,
    );
    request.isAnswered = true;
    const data = config.responseType ? reply.rawPayload : reply.body;
    const response = {
      status: reply.statusCode,
      data,
      headers: reply.headers,
      config,
    };
    if (response.status !== 200) {
      throw new AxiosError(
        'Refused',
        'ERR_BAD_RESPONSE',
        config,
        null,
        response,
      );
    }
    return response;
  };

  link.adapter = config => {
    const {method, url, params} = config;
    const request = {method, url, params, isAnswered: false};
    const start = Date.now();
    link.requests.push(request);
    return exchange(config, request).finally(() => {
      request.ms = Date.now() - start;
    });
  };

  /** Lets `count` requests through, and gives the next that fault. */
  link.failAfter = (count, fault, isCounted = () => true) => {
    let left = count;
    link.fault = config => (isCounted(config) && left-- === 0 ? fault : null);
  };

  return link;
};
