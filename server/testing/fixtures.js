// The situations that the server's tests start from.
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import sharp from 'sharp';
import {outboxFilesTo} from '../mail/mailer.js';
import {bodyOf, clientOf} from './client.js';

export const addJob = async (client, job = {}, customer = {}) => {
  const customerId = await client.add('customer', {
    name: 'Ann Example',
    phone: '07700900123',
    ...customer,
  });
  return client.add('job', {title: 'Bathroom', customerId, ...job});
};

export const TILES = {
  id: 'tiles',
  description: 'Tiles',
  qty: 11,
  unitPrice: 25,
};

/** A draft of £275 before VAT, on a new job unless one is named. */
export const addDraft = async (client, type, jobId) =>
  client.add(type, {jobId: jobId ?? (await addJob(client)), lines: [TILES]});

export const recordOf = async (client, type, id) =>
  (await client.records(type)).find(record => record.id === id);

/** Invites a new account into the owner's business, and gives its client there. */
export const addMember = async (server, owner) => {
  const guest = await server.signUp();
  const {code, memberId} = await bodyOf(
    owner.post('/members/invite', {email: guest.email}),
  );
  return clientOf(server.url, {
    ...(await bodyOf(guest.post('/members/accept', {code}))),
    memberId,
  });
};

export const plainPicture = (width = 40, height = 30, background = '#10375C') =>
  sharp({create: {width, height, channels: 4, background}});

export const lastMailTo = async (server, address) =>
  readFile((await outboxFilesTo(server.dataDir, address)).at(-1), 'utf8');

export const askForLink = async (server, email) => {
  await bodyOf(server.stranger.post('/auth/magic-link', {email}));
  return /\/auth\/open\/(\S+)/.exec(await lastMailTo(server, email))[1];
};

export const assertRefused = async (pending, status, words = /./) => {
  const reply = await pending;
  assert.equal(reply.status, status, reply.body.message);
  assert.match(reply.body.message, words);
  return reply;
};

const BIN = fileURLToPath(new URL('../bin.js', import.meta.url));

/** Runs the command to its end, with only these variables, and gives `{code, stdout, stderr}`. */
export const runBin = (args, env) =>
  new Promise(resolve => {
    execFile(
      process.execPath,
      [BIN, ...args],
      {env, timeout: 60_000},
      (error, stdout, stderr) =>
        resolve({code: error ? error.code : 0, stdout, stderr}),
    );
  });
