// Gives the app its store, and opens the account that was last signed in.
import {useEffect, useState} from 'react';
import {Provider} from 'react-redux';
import {startApp} from '~redux/accountFlows';
import {closeWorkspace} from '~redux/openAccount';
import {createAppStore} from '~redux/store';

export const BooksProvider = ({children}) => {
  const [store] = useState(createAppStore);
  useEffect(() => {
    store.dispatch(startApp());
    return () => store.dispatch(closeWorkspace());
  }, [store]);
  return <Provider store={store}>{children}</Provider>;
};
