// A bottom sheet that stays clear of the keyboard. With `scroll={false}` it is
// tall and its body fills it, for a long list. Given a `form`, it asks before
// closing on something typed.
import {ConfirmHost} from './ConfirmHost';
import {useDiscardCheck} from './form/useLeaveGuard';
import {SheetPanel} from './SheetPanel';
import {ToastHost} from './ToastHost';

export const Sheet = ({visible = true, form, onClose, ...rest}) => {
  const mayDiscard = useDiscardCheck();
  const close = async () => {
    if (!form?.hasChanges() || (await mayDiscard())) {
      onClose();
    }
  };
  return visible ? (
    <SheetPanel
      isRuled
      onClose={close}
      above={
        <>
          <ConfirmHost />
          <ToastHost inSheet />
        </>
      }
      {...rest}
    />
  ) : null;
};
