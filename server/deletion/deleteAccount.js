// "Delete my data". An owner takes the business with them, and a member leaves it whole.
import {eraseBusiness} from '../accounts/businesses.js';
import {listDepartures} from '../accounts/deletedAccountList.js';
import {recordDepartures} from '../accounts/deletedAccounts.js';
import {scrubSqlite} from '../database/scrub.js';
import {forgetMailTo} from '../mail/mailer.js';
import {writeBooks} from '../records/writer.js';
import {releaseUser, strikeOff} from '../team/removal.js';

/** Gives the addresses that the business has invited. */
const closeBusiness = async ({db, businessId}, dataDir) => {
  const inBusiness = table =>
    db
      .selectFrom(table)
      .selectAll()
      .where('businessId', '=', businessId)
      .execute();
  const members = (await inBusiness('users')).filter(
    ({role}) => role === 'member',
  );
  const invites = await inBusiness('invites');
  for (const member of members) {
    await releaseUser(db, member);
  }
  await eraseBusiness(db, dataDir, businessId);
  return [...members, ...invites].map(({email}) => email);
};

export const deleteAccount = async (
  app,
  {userId, memberId, businessId, role, email},
) => {
  const {db, settings} = app;
  await writeBooks(db, businessId, async writer => {
    const addresses = [email];
    if (role === 'owner') {
      addresses.push(...(await closeBusiness(writer, settings.dataDir)));
    } else {
      strikeOff(writer, memberId);
    }
    await recordDepartures(writer.db, [userId, memberId]);
    await writer.db.deleteFrom('users').where('id', '=', userId).execute();
    await writer.db
      .deleteFrom('magicLinks')
      .where('email', '=', email)
      .execute();
    await Promise.all(
      addresses.map(address => forgetMailTo(settings.dataDir, address)),
    );
  });
  await listDepartures(app);
  if (!settings.databaseUrl) {
    await scrubSqlite(db);
  }
};
