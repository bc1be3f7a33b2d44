// What an owner's phone says of the team after a restore. It can take people out, and never
// puts anyone in.
import {recordIn} from '../../core/index.js';
import {activeMember} from '../team/invites.js';
import {removeMember, strikeOff} from '../team/removal.js';
import {noteRemoval} from './recoveredRemovals.js';

// Whoever joined after the backup leaves the phones' list, so that they are invited again.
// The note says that this was not the owner's doing, should a newer backup bring them back.
const dropFromList = (writer, offer) => {
  strikeOff(writer, offer.id);
  return noteRemoval(writer, offer, writer.counter);
};

export const recoverMember = async (writer, dataDir, offer, owner) => {
  const {id, removed, removedAt} = offer;
  if (removed) {
    if (recordIn(writer.books, 'member', id)?.role === 'member' && !removedAt) {
      await removeMember(writer, dataDir, id);
    }
  } else if (!writer.stored('member', id)) {
    await (id === owner.memberId
      ? writer.commit([activeMember(owner, 'owner')])
      : dropFromList(writer, offer));
  }
  return {status: 200};
};
