// A team's members, made over HTTP.
import {bodyOf, clientOf} from '../../server/testing/client.js';

/** Invites and accepts for `guest`, who may have been in the team before. Gives them with `remove()`. */
export const joinedTo = async (serverUrl, owner, {email, password}) => {
  const {code, memberId} = await bodyOf(owner.post('/members/invite', {email}));
  const guest = await bodyOf(
    clientOf(serverUrl).post('/auth/login', {email, password}),
  );
  const account = await bodyOf(
    clientOf(serverUrl, guest).post('/members/accept', {code}),
  );
  return {
    ...clientOf(serverUrl, account),
    password,
    remove: () => bodyOf(owner.request('DELETE', `/members/${memberId}`)),
  };
};
