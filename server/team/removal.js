import {businessIn, recordIn, recordsIn} from '../../core/records/index.js';
import {recordDeletedAccounts} from '../accounts/deletedAccounts.js';
import {endSignInsOf} from '../accounts/signIns.js';
import {createOwnedBusiness, updateUser} from '../accounts/users.js';
import {Refusal} from '../errors.js';
import {deleteMailTo} from '../mail/mailer.js';

/** A removed member keeps their account, with a new, empty business. */
export const moveToEmptyBusiness = async (trx, {id, memberId}) => {
  await recordDeletedAccounts(trx, [memberId]);
  await endSignInsOf(trx, id);
  await updateUser(trx, id, await createOwnedBusiness(trx));
};

/** Removes a member record, with a tombstone that keeps nothing about the person. */
export const removeMemberRecord = (writer, memberId) =>
  writer.stage([{type: 'member', id: memberId, removed: true, fields: {}}]);

/** Removes a member or withdraws an invite. A repeat does nothing. */
export const removeMember = async (writer, dataDir, memberId) => {
  await writer.load([{type: 'member', id: memberId}]);
  if (!writer.stored('member', memberId)) {
    throw new Refusal(404, 'That person is not in your team.');
  }
  const member = recordIn(writer.recordIndex, 'member', memberId);
  if (!member) {
    return;
  }
  if (member.role === 'owner') {
    throw new Refusal(409, 'The owner cannot be removed.');
  }
  removeMemberRecord(writer, memberId);
  await deleteMailTo(dataDir, member.invitedEmail);
  await writer.db
    .deleteFrom('invites')
    .where('memberId', '=', memberId)
    .execute();
  const user = await writer.db
    .selectFrom('users')
    .select(['id', 'memberId'])
    .where('businessId', '=', writer.businessId)
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  await (user
    ? moveToEmptyBusiness(writer.db, user)
    : recordDeletedAccounts(writer.db, [memberId]));
};

/** Removes every member and invite of a business that has no name and no customer yet. */
export const removeTeamIfUnused = async (writer, dataDir) => {
  await writer.loadTypes('business', 'member');
  await writer.loadWhere(rows =>
    rows.where('type', '=', 'customer').where('removed', '=', 0).limit(1),
  );
  const {recordIndex} = writer;
  if (
    businessIn(recordIndex).name ||
    recordsIn(recordIndex, 'customer').length > 0
  ) {
    return;
  }
  for (const {id, role} of recordsIn(recordIndex, 'member')) {
    if (role !== 'owner') {
      await removeMember(writer, dataDir, id);
    }
  }
};
