// What stands between a phone and its server answers too, and is never taken for it.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import axios from 'axios';

import {bodyOf, startServer} from '../../server/testing/index.js';
import {statusOf} from '../../src/services/sync/apiClient.js';
import {apiFor} from './testing/device.js';

const server = await startServer();
after(server.stop);

/** An adapter that gives `replies` in turn, and then lets requests through. */
const answering =
  (...replies) =>
  async config => {
    const response = replies.shift();
    if (!response) {
      return axios.getAdapter('http')(config);
    }
    if (response.status === 200) {
      return response;
    }
    throw new axios.AxiosError('Refused', undefined, config, null, response);
  };

const failureOf = api =>
  api.get('/sync/pull').then(assert.fail, error => error);

test("only the server's own 410 counts, since it clears the device", async () => {
  const owner = await server.signUp();
  const statusAfter = async (...replies) =>
    statusOf(
      await failureOf(apiFor(server.url, owner.account, answering(...replies))),
    );
  for (const data of ['<h1>Gone</h1>', {message: 'Gone'}]) {
    assert.equal(await statusAfter({status: 410, data}), undefined);
    assert.equal(
      await statusAfter({status: 401}, {status: 410, data}),
      undefined,
    );
  }
  await bodyOf(owner.request('DELETE', '/account'));
  assert.equal(await statusAfter(), 410);
  assert.equal(await statusAfter({status: 401}), 410);
});

test("only the server's own 401 signs the user out", async () => {
  const owner = await server.signUp();
  const statusAfter = async (...replies) =>
    statusOf(
      await failureOf(apiFor(server.url, owner.account, answering(...replies))),
    );
  for (const data of ['<h1>Log in to the Wi-Fi</h1>', {message: 'No entry'}]) {
    const portal = {status: 401, data};
    assert.equal(await statusAfter(portal, portal), undefined);
    assert.equal(await statusAfter(portal, null, portal), undefined);
  }
  const {refreshToken} = owner.account;
  await bodyOf(owner.post('/auth/logout', {refreshToken}));
  assert.equal(await statusAfter(), 401);
});

test('a page that answers a refresh does not take the place of the tokens', async () => {
  const {account} = await server.signUp();
  const api = apiFor(
    server.url,
    account,
    answering({status: 401}, {status: 200, data: '<h1>Hotel Wi-Fi</h1>'}),
  );
  assert.match((await failureOf(api)).message, /not come from the server/);
  assert.equal((await api.get('/sync/pull')).data.records.length, 1);
});
