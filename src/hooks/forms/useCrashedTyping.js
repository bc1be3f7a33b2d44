// Lets a crashed screen discard its form's saved typing, which may be what crashes
// it each time it opens.
import {useContext} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useConfirm} from '~components/Common';
import {DeviceStateKeysContext} from '~context/DeviceStateKeysContext';
import {useWorkspace} from '~hooks/records/useWorkspace';
import {deviceStateSet} from '~redux/reducers/deviceStateSlice';

/**
 * Returns null if there is no saved typing. Otherwise returns a function that asks,
 * discards it, and resolves to whether it did.
 */
export const useCrashedTyping = () => {
  const dispatch = useDispatch();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const keys = useContext(DeviceStateKeysContext);
  const key = useSelector(({deviceState}) =>
    [...keys].find(each => each.startsWith('typing:') && deviceState[each]),
  );
  const discard = async () => {
    const isSure = await confirm({
      title: 'Discard what you typed?',
      message: 'This screen will open as it was last saved.',
      confirmLabel: 'Discard',
      danger: true,
    });
    if (isSure) {
      await workspace().keep(key, undefined);
      dispatch(deviceStateSet({key, value: undefined}));
    }
    return isSure;
  };
  return key ? discard : null;
};
