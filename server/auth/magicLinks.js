// A magic link proves a mailbox. It signs in, or signs up where there is no account.
import {endSignInsOf, startSignIn} from '../accounts/signIns.js';
import {createUser, updateUser, userByEmail} from '../accounts/users.js';
import {instantIn, instantNow} from '../database/instants.js';
import {Refusal} from '../errors.js';
import {writeBooksIn} from '../records/writer.js';
import {digestOf, newSecret} from '../secrets.js';
import {disbandIfUnused} from '../team/removal.js';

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

const spend = async (trx, token) => {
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

// Anyone can sign up with another's address. So unless the first proof comes from a
// device that is already in the account, its password and sign-ins may be a stranger's.
// So may the team of a business that its true owner would take to be new.
const takeFirstProof = async (trx, {dataDir}, user, caller) => {
  const isInside = caller?.userId === user.id;
  const passwordHash = isInside ? user.passwordHash : null;
  if (!isInside && user.role === 'owner') {
    await writeBooksIn(trx, user.businessId, writer =>
      disbandIfUnused(writer, dataDir),
    );
  }
  await updateUser(trx, user.id, {emailProvenAt: instantNow(), passwordHash});
  if (!isInside) {
    await endSignInsOf(trx, user.id, {reason: 'firstLink'});
  }
  return {...user, passwordHash};
};

/** `caller` is who the device is signed in as, if anyone. */
export const verifyMagicLink = (app, token, caller) =>
  app.db.transaction().execute(async trx => {
    const email = await spend(trx, token);
    const found =
      (await userByEmail(trx, email)) ??
      (await createUser(trx, app.settings, {email}));
    const user = found.emailProvenAt
      ? found
      : await takeFirstProof(trx, app.settings, found, caller);
    const tokens = await startSignIn(app, trx, user.id, instantNow());
    const needsPassword = !user.passwordHash;
    const passwordErased = needsPassword && Boolean(found.passwordHash);
    return {...tokens, needsPassword, passwordErased};
  });
