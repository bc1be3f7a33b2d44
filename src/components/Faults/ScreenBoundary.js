// Keeps a crash to the screen that had it. The other screens, and sync, carry on.
import {useNavigation, useRoute} from '@react-navigation/native';
import {ErrorBoundary} from 'react-error-boundary';
import {ActionButton, ScreenFrame} from '~components/Common';
import {logFault} from '~services/faults/faultLog';
import {FaultMessage} from './FaultMessage';

const CrashedScreen = ({resetErrorBoundary}) => {
  const navigation = useNavigation();
  const {key} = useRoute();
  const {type, routes} = navigation.getState();
  const isStacked = type === 'stack' && routes[0].key !== key;
  return (
    <ScreenFrame title="Something went wrong">
      <FaultMessage
        title="This screen hit a fault"
        text="Everything that you have saved is safe."
        onRetry={() => resetErrorBoundary()}>
        {isStacked && (
          <ActionButton
            kind="second"
            label="Go back"
            onPress={() => navigation.goBack()}
          />
        )}
      </FaultMessage>
    </ScreenFrame>
  );
};

export const ScreenBoundary = ({name, children}) => (
  <ErrorBoundary
    FallbackComponent={CrashedScreen}
    onError={error => logFault(`${name} screen`, error)}>
    {children}
  </ErrorBoundary>
);
