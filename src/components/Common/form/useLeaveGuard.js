// Asks before something typed is thrown away.
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useFormState} from 'react-hook-form';
import {useConfirm} from '~context/ConfirmContext';

export const useDiscardCheck = () => {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard your changes?',
      message: 'What you typed has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      danger: true,
    });
};

/** For a full-screen form. It does not ask when `form.submit` is what leaves the screen. */
export const useLeaveGuard = form => {
  const navigation = useNavigation();
  const mayDiscard = useDiscardCheck();
  const {isDirty} = useFormState({control: form.control});
  usePreventRemove(isDirty, async ({data}) => {
    if (!data.wasForSheet && (!form.hasChanges() || (await mayDiscard()))) {
      navigation.dispatch(data.action);
    }
  });
};
