// Taking the business's data out, and deleting it. Both need the server.
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {useConfirm, useFields} from '~components/Common';
import {deletionFields} from '~config/accountFields';
import {useToday} from '~hooks/records/useToday';
import {useWorkspace} from '~hooks/records/useWorkspace';
import {downloadFile} from '~native/download';
import {share} from '~native/share';
import {deleteAccount, sendBeforeDeletion} from '~redux/accountFlows';
import {tokensOf} from '~services/deviceMemory';
import {untilSilent} from '~services/sync/silence';
import {unsentWorkInWords} from '~services/unsentWork';
import {dismissToast, notify} from '~utils/notify';
import {useAccount} from './useAccount';

const NO_SIGNAL =
  'The export is made on the server, which cannot be reached. Check your signal and try again.';
const CUT_SHORT =
  'The export did not arrive. Check your signal and free space, and try again in a few minutes.';

export const useExport = () => {
  const {account} = useAccount();
  const workspace = useWorkspace();
  const today = useToday();
  const [problem, setProblem] = useState(null);
  const [kilobytes, setKilobytes] = useState(0);

  const exportAll = async () => {
    setProblem(null);
    // Sync first, so that the export has the latest work and the token is fresh.
    if (!(await workspace().sync())) {
      return setProblem(NO_SIGNAL);
    }
    try {
      const {token} = await tokensOf(account).read();
      const file = await untilSilent(({signal, onMoved}) =>
        downloadFile({
          url: `${account.serverUrl}/account/export`,
          headers: {Authorization: `Bearer ${token}`},
          name: `Business export ${today}.zip`,
          mimeType: 'application/zip',
          signal,
          onBytes: bytes => {
            onMoved();
            setKilobytes(Math.floor(bytes / 1000));
          },
        }),
      );
      setKilobytes(0);
      if ((await share({file})).byHand) {
        notify('Your export is downloaded.', {tone: 'success'});
      }
    } catch {
      setKilobytes(0);
      setProblem(CUT_SHORT);
    }
  };

  return {problem, kilobytes, exportAll};
};

export const useDeletion = () => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const form = useFields(deletionFields);
  const [problem, setProblem] = useState(null);

  const mayLoseUnsentWork = async () => {
    const unsent = unsentWorkInWords(await dispatch(sendBeforeDeletion()));
    return (
      !unsent ||
      confirm({
        title: 'Some work is only on this device',
        message: `Deleting your account now loses:\n\n${unsent}`,
        confirmLabel: 'Delete anyway',
        cancelLabel: 'Keep my account for now',
        danger: true,
      })
    );
  };

  const deleteAll = form.submit(async () => {
    setProblem(null);
    dismissToast();
    if (await mayLoseUnsentWork()) {
      setProblem((await dispatch(deleteAccount())).problem);
    }
  });
  return {form, problem, deleteAll};
};
