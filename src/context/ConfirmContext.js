// The open confirmation question, and which ConfirmHost shows it.
import {createContext, useCallback, useContext, useMemo, useState} from 'react';
import {afterSheetsClose} from '~native/afterSheetsClose';

const AskContext = createContext(null);
const QuestionContext = createContext(null);

export const ConfirmProvider = ({children}) => {
  const [question, setQuestion] = useState(null);
  const [hosts, setHosts] = useState([]);

  const ask = useCallback(
    wording =>
      new Promise(resolve => {
        const answer = isYes => {
          setQuestion(null);
          // Wait for the question to close. On iOS, a sheet closed at the same moment would
          // stay over the app, invisible.
          afterSheetsClose().then(() => resolve(isYes));
        };
        setQuestion({...wording, answer});
      }),
    [],
  );
  const addHost = useCallback(id => {
    setHosts(ids => [...ids, id]);
    return () => setHosts(ids => ids.filter(other => other !== id));
  }, []);
  const shown = useMemo(
    () => ({question, topHost: hosts[hosts.length - 1], addHost}),
    [question, hosts, addHost],
  );

  return (
    <AskContext value={ask}>
      <QuestionContext value={shown}>{children}</QuestionContext>
    </AskContext>
  );
};

/** `await confirm({title, message, confirmLabel, cancelLabel, danger})` gives true or false. */
export const useConfirm = () => useContext(AskContext);

export const useQuestion = () => useContext(QuestionContext);
