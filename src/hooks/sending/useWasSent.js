// Whether a share went. Where the phone cannot tell, the tiler is asked.
import {useConfirm} from '~context/ConfirmContext';

export const useWasSent = () => {
  const confirm = useConfirm();
  return ({shared, isUnsure}) =>
    isUnsure
      ? confirm({
          title: 'Did you send it?',
          message: 'This phone cannot tell whether it went.',
          confirmLabel: 'I sent it',
          cancelLabel: 'Not yet',
        })
      : shared;
};
