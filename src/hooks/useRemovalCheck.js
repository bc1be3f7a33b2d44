import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {clearRemovedMembers} from '~redux/signedOutStores';
import {watchForSyncMoments} from '~services/syncMoments';

/**
 * While no one is signed in, checks regularly whether a member with data on this
 * device has been removed.
 */
export const useRemovalCheck = () => {
  const dispatch = useDispatch();
  useEffect(() => {
    const check = () => dispatch(clearRemovedMembers());
    return watchForSyncMoments({onMoment: check, onConnection: check});
  }, [dispatch]);
};
