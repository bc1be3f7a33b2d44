// Speaks to a server over HTTP, as a phone does.
import assert from 'node:assert/strict';
import {randomBytes, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {request as httpRequest} from 'node:http';
import {json} from 'node:stream/consumers';

export const PASSWORD = 'grout-and-spacers';

export const newEmail = () =>
  `tiler-${randomBytes(8).toString('hex')}@example.com`;

const isRaw = body => body instanceof FormData || body instanceof Uint8Array;

/** Gives `{status, headers, body}`: JSON parsed, text as text, anything else as a Buffer. */
export const call = async (
  url,
  {method = 'GET', token, body, headers} = {},
) => {
  const isJson = body !== undefined && !isRaw(body);
  const reply = await fetch(url, {
    method,
    redirect: 'manual',
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(token && {authorization: `Bearer ${token}`}),
      ...(isJson && {'content-type': 'application/json'}),
      ...headers,
    },
  });
  const type = reply.headers.get('content-type') ?? '';
  const bytes = Buffer.from(await reply.arrayBuffer());
  const read = () => {
    if (type.includes('json') && bytes.length > 0) {
      return JSON.parse(bytes);
    }
    return type.startsWith('text/') ? bytes.toString() : bytes;
  };
  return {status: reply.status, headers: reply.headers, body: read()};
};

export const bodyOf = async pending => {
  const {status, body} = await pending;
  assert.equal(status, 200, body.message);
  return body;
};

/** A client for one server; `account` is a sign-in's reply, or nothing for a stranger. */
export const clientOf = (url, account = {}) => {
  const request = (method, path, body, headers) =>
    call(url + path, {method, body, headers, token: account.token});
  const client = {
    ...account,
    account,
    request,
    get: path => request('GET', path),
    post: (path, body = {}) => request('POST', path, body),

    /** Pushes edits, giving each an id if it has none, and returns their results. */
    push: async edits => {
      const changes = edits.map(edit => ({id: randomUUID(), ...edit}));
      return (await bodyOf(client.post('/sync/push', {changes}))).results;
    },

    /** Pushes edits that must all be taken. */
    commit: async edits => {
      const refused = (await client.push(edits)).filter(
        ({status}) => status !== 200,
      );
      assert.deepEqual(refused, []);
    },

    add: async (type, fields, recordId = randomUUID()) => {
      await client.commit([{type, recordId, fields}]);
      return recordId;
    },

    change: (type, recordId, fields) =>
      client.commit([{type, recordId, fields}]),

    /** Every page since a cursor, as `{records, cursor}`. */
    pull: async since => {
      const page = await bodyOf(
        client.get(`/sync/pull${since ? `?since=${since}` : ''}`),
      );
      if (!page.more) {
        return page;
      }
      const rest = await client.pull(page.cursor);
      return {...rest, records: [...page.records, ...rest.records]};
    },

    /** The records of one type that are not removed, as `{id, ...fields}`. */
    records: async type =>
      (await client.pull()).records
        .filter(record => record.type === type && !record.removed)
        .map(({id, fields}) => ({id, ...fields})),

    send: (type, id, body) => bodyOf(client.post(`/${type}s/${id}/send`, body)),

    upload: (bytes, fields = {}, fileName = 'picture') => {
      const form = new FormData();
      Object.entries(fields).forEach(entry => form.append(...entry));
      form.append('file', new Blob([bytes]), fileName);
      return client.post('/photos', form);
    },
  };
  return client;
};

/** Starts a POST, and once the server has taken its headers gives `finish(body)`. */
export const startPost = async (url, token) => {
  const post = httpRequest(url, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  const answered = once(post, 'response');
  await once(post, 'continue');
  return async body => {
    post.end(JSON.stringify(body));
    const [reply] = await answered;
    return {status: reply.statusCode, body: await json(reply)};
  };
};

export const signUpAt = async (url, email = newEmail()) =>
  clientOf(
    url,
    await bodyOf(
      clientOf(url).post('/auth/signup', {email, password: PASSWORD}),
    ),
  );
