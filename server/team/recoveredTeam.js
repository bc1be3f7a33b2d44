// What an owner's phone says of the team after a restore. It can take people out, and never
// puts anyone in.
import {recordIn} from '../../core/index.js';
import {activeMember} from './invites.js';
import {removeMember, strikeOff} from './removal.js';

export const recoverMember = async (writer, dataDir, {id, removed}, owner) => {
  if (removed) {
    if (recordIn(writer.books, 'member', id)?.role === 'member') {
      await removeMember(writer, dataDir, id);
    }
  } else if (!writer.stored('member', id)) {
    // Whoever joined after the backup leaves the phones' list, so that they are invited again.
    await (id === owner.memberId
      ? writer.commit([activeMember(owner, 'owner')])
      : strikeOff(writer, id));
  }
  return {status: 200};
};
