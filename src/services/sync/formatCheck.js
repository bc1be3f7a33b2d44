// The app sends its data format with each request, and a server that cannot safely sync
// that format answers 503. A 0.1.0 server ignores formats, and would refuse newer records
// or strip their fields. So the app sends no records until the server has stated a format.
import {AxiosError} from 'axios';

import {
  FORMAT,
  FORMAT_HEADER,
  UPDATE_MESSAGES,
} from '../../../core/records/index.js';

const carriesRecords = ({url}) => /^\/sync\/|\/send$/.test(url);

const serverTooOld = config =>
  new AxiosError('The server is too old', 'ERR_BAD_RESPONSE', config, null, {
    status: 503,
    data: {message: UPDATE_MESSAGES.server, update: 'server'},
  });

export const checkFormats = api => {
  // Checked again after a failure, since the server may have been replaced meanwhile.
  let isKnownSafe = false;
  api.defaults.headers.common[FORMAT_HEADER] = FORMAT;

  api.interceptors.request.use(async config => {
    if (carriesRecords(config) && config.method !== 'get' && !isKnownSafe) {
      await api.get('/health', {validateStatus: null});
      if (!isKnownSafe) {
        throw new AxiosError('No word from the server', 'ERR_NETWORK', config);
      }
    }
    return config;
  });

  api.interceptors.response.use(
    response => {
      const {config, headers, data} = response;
      if (carriesRecords(config) || config.url === '/health') {
        isKnownSafe = Boolean(headers[FORMAT_HEADER]);
        if (!isKnownSafe && (data?.status === 'ok' || data?.records)) {
          throw serverTooOld(config);
        }
      }
      return response;
    },
    error => {
      isKnownSafe = Boolean(error.response?.headers?.[FORMAT_HEADER]);
      throw error;
    },
  );
};
