// A bottom sheet that stays clear of the keyboard. With `scroll={false}` it is
// tall and its body fills it, for a long list. Given a `form`, it asks before
// closing on something typed.
import {useLayoutEffect, useRef} from 'react';
import {Keyboard} from 'react-native';
import {useAskBeforeLeavingApp} from '~patches/leavingApp';
import {ConfirmHost} from './ConfirmHost';
import {useDiscardCheck} from './form/useLeaveGuard';
import {SheetPanel} from './SheetPanel';
import {SheetToastHost} from './ToastHost';

// Blurs the focused field when a sheet opens. Otherwise the field would regain focus when
// the sheet closed, bringing up the keyboard and scrolling to it. This renders before the
// panel, so a field in the sheet can still take the focus.
const KeyboardAway = () => {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
};

export const Sheet = ({visible = true, form, onClose, ...rest}) => {
  const mayDiscard = useDiscardCheck();
  const heights = useRef({outside: 0, head: 0});
  useAskBeforeLeavingApp(() => visible && form?.hasChanges());
  const close = async () => {
    if (!form?.hasChanges() || (await mayDiscard())) {
      onClose();
    }
  };
  return visible ? (
    <>
      <KeyboardAway />
      <SheetPanel
        isRuled
        onClose={close}
        onHeight={(part, height) => (heights.current[part] = height)}
        above={
          <>
            <ConfirmHost />
            <SheetToastHost heights={heights} />
          </>
        }
        {...rest}
      />
    </>
  ) : null;
};
