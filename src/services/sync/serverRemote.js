// The HTTP calls of sync: push, pull, the two sends, and recover. Each returns the server's
// answer, even a refusal. If there is no answer it throws, so that the queue is kept and retried.
import {requireOurs, statusOf} from './apiClient.js';
import {createPace} from './pace.js';

const REFUSAL_STATUSES = [400, 403, 404, 409, 413];

// An error without our `message` came from a proxy, so it is rethrown and not taken as a refusal.
const resultOf = error => {
  const {status, data} = error.response ?? {};
  if (REFUSAL_STATUSES.includes(status) && typeof data?.message === 'string') {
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

// Both are sizes before gzip. A download reports its progress, so a pulled page may take
// longer than a push.
const BATCH_CHARACTERS = {least: 8000, first: 32000, most: 1000000};
const PAGE_BYTES = {least: 16000, first: 128000, most: 4000000, aimMs: 10000};

/** The JSON of as many leading items as fit in `size`, and always at least one. */
const textsThatFit = (items, size) => {
  const texts = [];
  let length = 0;
  for (const item of items) {
    const text = JSON.stringify(item);
    length += text.length + 1;
    if (length > size && texts.length > 0) {
      break;
    }
    texts.push(text);
  }
  return texts;
};

export const createServerRemote = (api, gzipBody) => {
  const batchPace = createPace(BATCH_CHARACTERS);
  const pagePace = createPace(PAGE_BYTES);

  // `since` is our cursor. It lets a server that was restored from a backup answer 412
  // before it applies any changes.
  const post = async (path, json, {since, canShrink}) => {
    const isLong = json.length >= GZIP_FROM_CHARACTERS;
    return api.post(path, isLong ? await gzipBody(json) : json, {
      params: {since},
      canShrink,
      transformRequest: [],
      headers: {
        'Content-Type': 'application/json',
        ...(isLong && {'Content-Encoding': 'gzip'}),
      },
    });
  };

  /**
   * Posts as many of `items` as suit the connection, and gives the reply, whose `results`
   * say how many that was. `bodyOf` takes their list as JSON.
   */
  const postBatch = async (path, items, bodyOf, since) => {
    const texts = textsThatFit(items, batchPace.size() - bodyOf('[]').length);
    const json = bodyOf(`[${texts.join(',')}]`);
    const canShrink = texts.length > 1;
    try {
      const reply = await batchPace.timed(
        () => post(path, json, {since, canShrink}),
        () => json.length,
      );
      requireOurs(reply.data?.results?.length === texts.length);
      return reply.data;
    } catch (error) {
      if (statusOf(error) !== 413) {
        throw error;
      }
      // Halving finds the one item that is too large, so that it holds up no other.
      return canShrink
        ? postBatch(path, items.slice(0, texts.length / 2), bodyOf, since)
        : {results: [{id: items[0].id, ...resultOf(error)}]};
    }
  };

  const push = (changes, since) =>
    postBatch('/sync/push', changes, list => `{"changes":${list}}`, since);

  const recover = (records, cursor) =>
    postBatch(
      '/sync/recover',
      records,
      list => `{"cursor":${JSON.stringify(cursor)},"records":${list}}`,
    );

  const pull = async since => {
    const bytes = pagePace.size();
    const reply = await pagePace.timed(
      () => api.get('/sync/pull', {params: {since, bytes}}),
      ({data}) => (data?.more ? bytes : 0),
    );
    return bodyWith('records', reply);
  };

  const send = path => (recordId, body, since) =>
    post(
      `/${path}/${encodeURIComponent(recordId)}/send`,
      JSON.stringify(body),
      {since},
    ).then(reply => ({status: 200, ...bodyWith('number', reply)}), resultOf);

  return {
    push,
    pull,
    sendQuote: send('quotes'),
    sendInvoice: send('invoices'),
    recover,
  };
};
