// The four calls of sync, and recovery, to the real server. Each gives the server's verdict,
// or throws where there is none, so that the queue is kept and tried again.
import {requireOurs} from './apiClient.js';

const VERDICTS = [400, 403, 404, 409, 413];

// A refusal that is not in our words came from something in between.
const verdictOf = error => {
  const {status, data} = error.response ?? {};
  if (VERDICTS.includes(status) && typeof data?.message === 'string') {
    return {status, message: data.message};
  }
  throw error;
};

const bodyWith = (field, {data}) => {
  requireOurs(data?.[field] !== undefined);
  return data;
};

// A day's offline work shrinks tenfold; a single edit is not worth the effort.
const GZIP_FROM_CHARACTERS = 4000;

export const createServerRemote = (api, gzipBody) => {
  // `since` lets a server that was restored stop the phone before judging its work.
  const post = async (path, body, since) => {
    const json = JSON.stringify(body);
    const isLong = json.length >= GZIP_FROM_CHARACTERS;
    return api.post(path, isLong ? await gzipBody(json) : json, {
      params: {since},
      transformRequest: [],
      headers: {
        'Content-Type': 'application/json',
        ...(isLong && {'Content-Encoding': 'gzip'}),
      },
    });
  };

  // A batch that is too large is halved, so that one change holds up no other.
  const push = async (changes, since) => {
    try {
      return bodyWith('results', await post('/sync/push', {changes}, since));
    } catch (error) {
      if (error.response?.status !== 413) {
        throw error;
      }
      if (changes.length === 1) {
        return {results: [{id: changes[0].id, ...verdictOf(error)}]};
      }
      const half = Math.ceil(changes.length / 2);
      const first = await push(changes.slice(0, half), since);
      const second = await push(changes.slice(half), since);
      return {results: [...first.results, ...second.results]};
    }
  };

  const send = path => (recordId, body, since) =>
    post(`/${path}/${encodeURIComponent(recordId)}/send`, body, since).then(
      reply => ({status: 200, ...bodyWith('number', reply)}),
      verdictOf,
    );

  return {
    push,
    pull: async since =>
      bodyWith('records', await api.get('/sync/pull', {params: {since}})),
    sendQuote: send('quotes'),
    sendInvoice: send('invoices'),
    recover: async (records, cursor) =>
      bodyWith('results', await post('/sync/recover', {cursor, records})),
  };
};
