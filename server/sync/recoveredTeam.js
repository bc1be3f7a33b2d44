// Member records offered by the owner's phone after a restore. They can remove a member, but
// never add one.
import {recordIn} from '../../core/records/index.js';
import {activeMember} from '../team/invites.js';
import {removeMember, removeMemberRecord} from '../team/removal.js';
import {recordRemoval} from './recoveredRemovals.js';

// Someone who joined after the backup is dropped from the team list, so that the owner invites
// them again. The stored removal marks this as automatic, so that it does not remove them if a
// newer backup is restored.
const dropFromList = (writer, offer) => {
  removeMemberRecord(writer, offer.id);
  return recordRemoval(writer, offer, writer.counter);
};

export const recoverMember = async (writer, dataDir, offer, owner) => {
  const {id, removed, removedAt} = offer;
  if (removed) {
    if (
      recordIn(writer.recordIndex, 'member', id)?.role === 'member' &&
      !removedAt
    ) {
      await removeMember(writer, dataDir, id);
    }
  } else if (!writer.stored('member', id)) {
    await (id === owner.memberId
      ? writer.commit([activeMember(owner, 'owner')])
      : dropFromList(writer, offer));
  }
  return {status: 200};
};
