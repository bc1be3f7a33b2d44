// The owner's team. Inviting and removing need the server; the list comes by sync.
import {useConfirm} from '~components/Common';
import {recordsIn} from '~core/records';
import {useRecordIndex, useRecords} from '~hooks/records/useRecordIndex';
import {useWorkspace} from '~hooks/records/useWorkspace';
import {notify} from '~utils/notify';
import {useAccount} from './useAccount';
import {useServer} from './useServer';

const questionAbout = ({invitedEmail, status}) =>
  status === 'active'
    ? {
        title: `Remove ${invitedEmail}?`,
        message:
          'They lose access at once, and their phone clears your records. Work that they have not synced is lost.',
        confirmLabel: 'Remove',
      }
    : {
        title: `Withdraw the invite to ${invitedEmail}?`,
        message: 'Their code will stop working.',
        confirmLabel: 'Withdraw',
      };

/** Whether this is a new owner with no customers yet, who may have meant to join a team. */
export const useMayJoinTeam = () => {
  const {account, isOwner} = useAccount();
  const isUnused = useRecordIndex(
    recordIndex => recordsIn(recordIndex, 'customer').length === 0,
  );
  return isOwner && !account.isSample && isUnused;
};

export const useTeam = () => {
  const ask = useServer();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const askThenSync = async (...request) => {
    const result = await ask(...request);
    if (result.data) {
      await workspace()?.sync();
    }
    return result;
  };
  return {
    members: useRecords('member').filter(({role}) => role !== 'owner'),
    invite: email => askThenSync('post', '/members/invite', {email}),
    remove: async member => {
      if (await confirm({...questionAbout(member), danger: true})) {
        const {problem} = await askThenSync('delete', `/members/${member.id}`);
        if (problem) {
          notify(problem, {tone: 'error'});
        }
      }
    },
  };
};
