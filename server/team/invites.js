// An invite is a code for one email address. Its id is that of the member record, which
// is how phones see the team.
import {randomInt, randomUUID} from 'node:crypto';
import {businessIn, recordsIn} from '../../core/records/index.js';
import {eraseBusiness} from '../accounts/businesses.js';
import {endSignInsOf, startSignIn} from '../accounts/signIns.js';
import {updateUser} from '../accounts/users.js';
import {instantIn, instantNow} from '../database/instants.js';
import {Refusal} from '../errors.js';
import {LIMITS} from '../limits.js';
import {recordsOf} from '../records/reader.js';
import {writeRecords, writeRecordsIn} from '../records/writer.js';
import {digestOf} from '../secrets.js';

export const INVITE_DAYS = 14;

// A code is read out and typed, so it has no characters that look alike.
const CODE_LETTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

const halfCode = () =>
  Array.from(
    {length: 5},
    () => CODE_LETTERS[randomInt(CODE_LETTERS.length)],
  ).join('');

const digestOfCode = code =>
  digestOf(code.toUpperCase().replace(/[^A-Z\d]/g, ''));

export const activeMember = ({memberId, userId, email}, role) => ({
  type: 'member',
  recordId: memberId,
  fields: {userId, role, invitedEmail: email, status: 'active'},
});

/** Inviting an address again gives it a new code, and the old one stops working. */
export const inviteMember = (db, owner, email) =>
  writeRecords(db, owner.businessId, async writer => {
    await writer.loadTypes('member', 'business');
    const team = recordsIn(writer.recordIndex, 'member');
    const earlier = team.find(({invitedEmail}) => invitedEmail === email);
    if (email === owner.email || earlier?.status === 'active') {
      throw new Refusal(409, `${email} is already in your team.`, {
        field: 'email',
      });
    }
    if (!earlier && team.length >= LIMITS.teamSize) {
      throw new Refusal(409, `A team holds up to ${LIMITS.teamSize} people.`);
    }
    const memberId = earlier?.id ?? randomUUID();
    const code = `${halfCode()}-${halfCode()}`;
    await writer.commit([
      activeMember(owner, 'owner'),
      {
        type: 'member',
        recordId: memberId,
        fields: {role: 'member', invitedEmail: email, status: 'invited'},
      },
    ]);
    const terms = {
      digest: digestOfCode(code),
      expiresAt: instantIn(INVITE_DAYS, 'day'),
    };
    await writer.db
      .insertInto('invites')
      .values({businessId: owner.businessId, memberId, email, ...terms})
      .onConflict(clash => clash.column('memberId').doUpdateSet(terms))
      .execute();
    return {code, memberId, businessName: businessIn(writer.recordIndex).name};
  });

const consumeInvite = async (trx, email, code) => {
  const invite = await trx
    .deleteFrom('invites')
    .where('email', '=', email)
    .where('digest', '=', digestOfCode(code))
    .where('expiresAt', '>', instantNow())
    .returning(['businessId', 'memberId'])
    .executeTakeFirst();
  if (!invite) {
    throw new Refusal(
      400,
      `That code was not made for ${email}, or has expired. Check it, or ask for a new one.`,
      {field: 'code'},
    );
  }
  return invite;
};

export const hasOwnRecords = async ({db, businessId}, ownerMemberId) =>
  Boolean(
    await recordsOf(db, businessId)
      .select('id')
      .where('removed', '=', 0)
      .where('type', '!=', 'business')
      .where('id', '!=', ownerMemberId)
      .limit(1)
      .executeTakeFirst(),
  );

const refuseUnlessEmpty = async (writer, {role, memberId}) => {
  if (role !== 'owner') {
    throw new Refusal(
      409,
      "You are already in a team. Ask that business's owner to remove you first.",
    );
  }
  if (await hasOwnRecords(writer, memberId)) {
    throw new Refusal(
      409,
      'This account has records of its own, which joining would lose. Delete them first, or ask for an invite to another email address.',
    );
  }
};

/**
 * Moves the caller into the team and deletes their own empty business. Their earlier tokens were
 * for that business, so they are revoked.
 */
export const acceptInvite = (app, caller, code) =>
  app.db.transaction().execute(async trx => {
    const {businessId, memberId} = await consumeInvite(trx, caller.email, code);
    await writeRecordsIn(trx, caller.businessId, writer =>
      refuseUnlessEmpty(writer, caller),
    );
    await writeRecordsIn(trx, businessId, writer =>
      writer.commit([activeMember({...caller, memberId}, 'member')]),
    );
    await updateUser(trx, caller.userId, {
      businessId,
      memberId,
      role: 'member',
    });
    await endSignInsOf(trx, caller.userId, {reason: 'joinedTeam'});
    await eraseBusiness(trx, app.settings.dataDir, caller.businessId);
    return startSignIn(app, trx, caller.userId);
  });
