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

/** For a form that is a screen. Leaving from inside `form.submit` is not questioned. */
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
