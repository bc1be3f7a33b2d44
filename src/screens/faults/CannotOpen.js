// The device's storage could not be read. Nobody is signed out and nothing is erased.
import {useDispatch, useSelector} from 'react-redux';
import {ActionButton, ScreenFrame, ThemedText} from '~components/Common';
import {FaultMessage} from '~components/Faults/FaultMessage';
import {tryToOpenAgain} from '~redux/recoveryFlows';
import {left} from '~redux/reducers/accountSlice';

const ADVICE = {
  full: 'This device may be full. Free some space, then try again.',
  fault: 'If trying again does not help, close the app and open it again.',
};

export const CannotOpen = () => {
  const dispatch = useDispatch();
  const {cause, message, account} =
    useSelector(state => state.account.failure) ?? {};
  return (
    <ScreenFrame title="Something went wrong" subtitle={account?.email}>
      <FaultMessage
        title="Your records could not be opened"
        text={`Nothing has been erased. ${ADVICE[cause]}`}
        onRetry={() => dispatch(tryToOpenAgain())}>
        <ActionButton
          kind="second"
          label="Use another account"
          onPress={() => dispatch(left())}
        />
      </FaultMessage>
      <ThemedText variant="small" tone="muted" align="center" selectable>
        {`The reason given: ${message}`}
      </ThemedText>
    </ScreenFrame>
  );
};
