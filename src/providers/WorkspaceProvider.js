// Gives the app its store, and opens the account that was last signed in.
import {useEffect, useState} from 'react';
import {Provider} from 'react-redux';
import {onStorageCleared} from '~native/storage';
import {closeWorkspace} from '~redux/openAccount';
import {leaveClearedAccount, tryToStart} from '~redux/recoveryFlows';
import {createAppStore} from '~redux/store';

export const WorkspaceProvider = ({children}) => {
  const [store] = useState(createAppStore);
  useEffect(() => {
    store.dispatch(tryToStart());
    return () => store.dispatch(closeWorkspace());
  }, [store]);
  useEffect(
    () => onStorageCleared(name => store.dispatch(leaveClearedAccount(name))),
    [store],
  );
  return <Provider store={store}>{children}</Provider>;
};
