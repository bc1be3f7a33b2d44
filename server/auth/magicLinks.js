// A magic link verifies an email address. It signs in, or signs up where there is no account.
import {endSignInsOf, startSignIn} from '../accounts/signIns.js';
import {createUser, updateUser, userByEmail} from '../accounts/users.js';
import {instantIn, instantNow} from '../database/instants.js';
import {Refusal} from '../errors.js';
import {writeRecordsIn} from '../records/writer.js';
import {digestOf, newSecret} from '../secrets.js';
import {removeTeamIfUnused} from '../team/removal.js';

const LINK_MINUTES = 15;

/** Does the same whether or not the address has an account. */
export const mailMagicLink = async (app, email) => {
  const token = newSecret();
  await app.db
    .deleteFrom('magicLinks')
    .where('expiresAt', '<', instantNow())
    .execute();
  await app.db
    .insertInto('magicLinks')
    .values({
      digest: digestOf(token),
      email,
      expiresAt: instantIn(LINK_MINUTES, 'minute'),
    })
    .execute();
  const text = [
    'Open this link to sign in:',
    `${app.origin()}/auth/open/${token}`,
    `It works once, for ${LINK_MINUTES} minutes. If you did not ask for it, ignore this email.`,
  ].join('\n\n');
  await app
    .sendMail({to: email, subject: 'Your sign-in link', text})
    .catch(error => {
      app.log.error({err: error}, 'A sign-in link could not be mailed');
      throw new Refusal(
        503,
        'The email could not be sent. Try again, or sign in with your password.',
      );
    });
};

const consumeLink = async (trx, token) => {
  const link = await trx
    .deleteFrom('magicLinks')
    .where('digest', '=', digestOf(token))
    .where('expiresAt', '>', instantNow())
    .returning('email')
    .executeTakeFirst();
  if (!link) {
    throw new Refusal(
      400,
      'That link has been used or has expired. Ask for a new one.',
      {field: 'token'},
    );
  }
  return link.email;
};

// Anyone can sign up with someone else's address. So unless the first link is used on a device
// that is already signed in, the password and sign-ins may be a stranger's, and are removed. So
// is the team of a business that looks new, since the real owner would start using it without
// noticing them.
const markEmailVerified = async (trx, {dataDir}, user, caller) => {
  const isSignedIn = caller?.userId === user.id;
  const passwordHash = isSignedIn ? user.passwordHash : null;
  if (!isSignedIn && user.role === 'owner') {
    await writeRecordsIn(trx, user.businessId, writer =>
      removeTeamIfUnused(writer, dataDir),
    );
  }
  await updateUser(trx, user.id, {emailProvenAt: instantNow(), passwordHash});
  if (!isSignedIn) {
    await endSignInsOf(trx, user.id, {reason: 'firstLink'});
  }
  return {...user, passwordHash};
};

/** `caller` is who the device is signed in as, if anyone. */
export const verifyMagicLink = (app, token, caller) =>
  app.db.transaction().execute(async trx => {
    const email = await consumeLink(trx, token);
    const found =
      (await userByEmail(trx, email)) ??
      (await createUser(trx, app.settings, {email}));
    const user = found.emailProvenAt
      ? found
      : await markEmailVerified(trx, app.settings, found, caller);
    const tokens = await startSignIn(app, trx, user.id, instantNow());
    const needsPassword = !user.passwordHash;
    const passwordErased = needsPassword && Boolean(found.passwordHash);
    return {...tokens, needsPassword, passwordErased};
  });
