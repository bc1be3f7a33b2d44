import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {clearRemovedMembers} from '~redux/signedOutStores';
import {watchSyncTriggers} from '~services/syncTriggers';

/**
 * While no one is signed in, checks regularly whether a member with data on this
 * device has been removed.
 */
export const useRemovalCheck = () => {
  const dispatch = useDispatch();
  useEffect(() => {
    const check = () => dispatch(clearRemovedMembers());
    return watchSyncTriggers({onTrigger: check, onConnection: check});
  }, [dispatch]);
};
