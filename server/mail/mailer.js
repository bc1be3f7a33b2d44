// Sends plain-text mail by SMTP. With no mail server, each message goes to the outbox
// folder and the console, where only the operator can read it.
import {randomUUID} from 'node:crypto';
import {mkdir, readdir, rm} from 'node:fs/promises';
import {join} from 'node:path';
import nodemailer from 'nodemailer';
import {digestOf} from '../secrets.js';
import {writeDurably} from '../storage/files.js';

// The app stops waiting after 15 s of silence, and should get the error before then.
const SMTP_TIMEOUT_MS = 10_000;

const outboxIn = dataDir => join(dataDir, 'outbox');

const bySmtp = ({smtpUrl, mailFrom}) => {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    {from: mailFrom},
  );
  return mail => transport.sendMail(mail);
};

const suffixFor = address => `.${digestOf(address).slice(0, 16)}.txt`;

const toOutbox =
  ({dataDir}, announce) =>
  async ({to, subject, text}) => {
    const message = `To: ${to}\nSubject: ${subject}\n\n${text}\n`;
    const folder = outboxIn(dataDir);
    await writeDurably(
      join(folder, `${Date.now()}-${randomUUID()}${suffixFor(to)}`),
      message,
    );
    announce(`No SMTP_URL is set, so this mail is in ${folder}:\n${message}`);
  };

/** Gives `sendMail({to, subject, text})`. */
export const mailerFor = (settings, announce) =>
  settings.smtpUrl ? bySmtp(settings) : toOutbox(settings, announce);

/** The outbox's files for one address, oldest first. */
export const outboxFilesTo = async (dataDir, address) => {
  const folder = outboxIn(dataDir);
  await mkdir(folder, {recursive: true, mode: 0o700});
  return (await readdir(folder))
    .filter(name => name.endsWith(suffixFor(address)))
    .sort()
    .map(name => join(folder, name));
};

export const deleteMailTo = async (dataDir, address) =>
  Promise.all(
    (await outboxFilesTo(dataDir, address)).map(file =>
      rm(file, {force: true}),
    ),
  );
