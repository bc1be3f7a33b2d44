import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {businessIn} from '~core/records';
import {
  enterSample,
  joinTeam,
  leaveAccount,
  setPassword,
  signInWith,
} from '~redux/accountFlows';

const phaseOf = ({account, workspace}) => {
  if (account.isStarting) {
    return 'starting';
  }
  if (account.failure) {
    return 'unopened';
  }
  if (!account.current) {
    return 'signedOut';
  }
  if (account.current.needsPassword) {
    return 'noPassword';
  }
  const business = businessIn(workspace.recordIndex);
  if (!workspace.isWhole || !business) {
    return 'firstSync';
  }
  return business.name || account.current.role !== 'owner' ? 'ready' : 'setup';
};

/**
 * `phase` is starting, unopened, signedOut, noPassword, firstSync, setup or ready.
 * `reason` says why the user was signed out. A refused action gives `{problem, field, status}`.
 */
export const useAccount = () => {
  const dispatch = useDispatch();
  const phase = useSelector(phaseOf);
  const {current: account, reason} = useSelector(state => state.account);
  const actions = useMemo(
    () => ({
      signUp: ({email, password}) =>
        dispatch(signInWith('/auth/signup', {email, password})),
      signIn: ({email, password}) =>
        dispatch(signInWith('/auth/login', {email, password})),
      signInByLink: token =>
        dispatch(signInWith('/auth/magic-link/verify', {token})),
      joinTeam: code => dispatch(joinTeam(code)),
      setPassword: passwords => dispatch(setPassword(passwords)),
      openSample: () => dispatch(enterSample()),
      signOut: () => dispatch(leaveAccount()),
    }),
    [dispatch],
  );
  return {
    phase,
    account,
    reason,
    isOwner: account?.role === 'owner',
    ...actions,
  };
};
