// "Delete my data". For an owner it deletes the business too; for a member, the business keeps
// all of its records.
import {eraseBusiness} from '../accounts/businesses.js';
import {updateDeletedAccountList} from '../accounts/deletedAccountList.js';
import {recordDeletedAccounts} from '../accounts/deletedAccounts.js';
import {scrubSqlite} from '../database/scrub.js';
import {deleteMailTo} from '../mail/mailer.js';
import {writeRecords} from '../records/writer.js';
import {moveToEmptyBusiness, removeMemberRecord} from '../team/removal.js';

/** Gives the addresses that the business has invited. */
const deleteBusiness = async ({db, businessId}, dataDir) => {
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
    await moveToEmptyBusiness(db, member);
  }
  await eraseBusiness(db, dataDir, businessId);
  return [...members, ...invites].map(({email}) => email);
};

export const deleteAccount = async (
  app,
  {userId, memberId, businessId, role, email},
) => {
  const {db, settings} = app;
  await writeRecords(db, businessId, async writer => {
    const addresses = [email];
    if (role === 'owner') {
      addresses.push(...(await deleteBusiness(writer, settings.dataDir)));
    } else {
      removeMemberRecord(writer, memberId);
    }
    await recordDeletedAccounts(writer.db, [userId, memberId]);
    await writer.db.deleteFrom('users').where('id', '=', userId).execute();
    await writer.db
      .deleteFrom('magicLinks')
      .where('email', '=', email)
      .execute();
    await Promise.all(
      addresses.map(address => deleteMailTo(settings.dataDir, address)),
    );
  });
  await updateDeletedAccountList(app);
  if (!settings.databaseUrl) {
    await scrubSqlite(db);
  }
};
