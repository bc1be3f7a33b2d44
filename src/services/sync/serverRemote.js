// The four calls of sync, and recovery, to the real server. Each gives the server's verdict,
// or throws where there is none, so that the queue is kept and tried again.
import {inBatches} from '../../../core/index.js';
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

// Small enough to cross a poor connection within the timeout.
const MOST_CHARACTERS = 1000000;

const halvesOf = items => inBatches(items, Math.ceil(items.length / 2));

export const createServerRemote = (api, gzipBody) => {
  // `since` lets a server that was restored stop the phone before judging its work.
  const post = async (path, json, since) => {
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

  const pushHalves = async (changes, since) => {
    const [first, second] = halvesOf(changes);
    const {results} = await push(first, since);
    return {results: [...results, ...(await push(second, since)).results]};
  };

  // A batch that is too large is halved, so that one change holds up no other.
  const push = async (changes, since) => {
    const json = JSON.stringify({changes});
    if (json.length > MOST_CHARACTERS && changes.length > 1) {
      return pushHalves(changes, since);
    }
    try {
      return bodyWith('results', await post('/sync/push', json, since));
    } catch (error) {
      if (error.response?.status !== 413) {
        throw error;
      }
      return changes.length > 1
        ? pushHalves(changes, since)
        : {results: [{id: changes[0].id, ...verdictOf(error)}]};
    }
  };

  /** Gives the keys of the pictures that the server lacks. */
  const recover = async (records, cursor) => {
    const json = JSON.stringify({cursor, records});
    if (json.length > MOST_CHARACTERS && records.length > 1) {
      const [first, second] = halvesOf(records);
      return [
        ...(await recover(first, cursor)),
        ...(await recover(second, cursor)),
      ];
    }
    return bodyWith('results', await post('/sync/recover', json))
      .missingPictures;
  };

  const send = path => (recordId, body, since) =>
    post(
      `/${path}/${encodeURIComponent(recordId)}/send`,
      JSON.stringify(body),
      since,
    ).then(reply => ({status: 200, ...bodyWith('number', reply)}), verdictOf);

  return {
    push,
    pull: async since =>
      bodyWith('records', await api.get('/sync/pull', {params: {since}})),
    sendQuote: send('quotes'),
    sendInvoice: send('invoices'),
    recover,
  };
};
