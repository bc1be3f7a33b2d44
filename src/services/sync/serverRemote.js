// The four calls of sync, and recovery, to the real server. Each gives the server's verdict,
// or throws where there is none, so that the queue is kept and tried again.
import {inBatches} from '../../../core/index.js';
import {requireOurs, statusOf} from './apiClient.js';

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

  /**
   * Posts `bodyOf(items)` and gives its reply, in a list. A body that is too large
   * goes in parts, each with a reply, so that one item holds up no other.
   */
  const postInParts = async (path, items, bodyOf, since) => {
    const json = JSON.stringify(bodyOf(items));
    const isSingle = items.length <= 1;
    if (isSingle || json.length <= MOST_CHARACTERS) {
      try {
        return [bodyWith('results', await post(path, json, since))];
      } catch (error) {
        if (statusOf(error) !== 413) {
          throw error;
        }
        if (isSingle) {
          return [{results: items.map(({id}) => ({id, ...verdictOf(error)}))}];
        }
      }
    }
    // One more than would just do, since items differ in size.
    const partCount = Math.ceil(json.length / MOST_CHARACTERS) + 1;
    const replies = [];
    for (const part of inBatches(items, Math.ceil(items.length / partCount))) {
      replies.push(...(await postInParts(path, part, bodyOf, since)));
    }
    return replies;
  };

  const push = async (all, since) => {
    const bodyOf = changes => ({changes});
    const replies = await postInParts('/sync/push', all, bodyOf, since);
    // A part's page would lack what the other parts made.
    return replies.length === 1
      ? replies[0]
      : {results: replies.flatMap(({results}) => results)};
  };

  /** Gives the keys of the pictures that the server lacks. */
  const recover = async (all, cursor) => {
    const bodyOf = records => ({cursor, records});
    const replies = await postInParts('/sync/recover', all, bodyOf);
    return replies.flatMap(({missingPictures = []}) => missingPictures);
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
