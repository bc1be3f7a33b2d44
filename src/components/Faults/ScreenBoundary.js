// An error boundary for one screen, so that the other screens and sync survive its crash.
import {useNavigation, useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {ActionButton, ScreenFrame} from '~components/Common';
import {DeviceStateKeysContext} from '~context/DeviceStateKeysContext';
import {useCrashedTyping} from '~hooks/forms/useCrashedTyping';
import {logFault} from '~services/faults/faultLog';
import {FaultMessage} from './FaultMessage';

const CrashedScreen = ({resetErrorBoundary}) => {
  const navigation = useNavigation();
  const {key} = useRoute();
  const discardTyping = useCrashedTyping();
  const {type, routes} = navigation.getState();
  const isStacked = type === 'stack' && routes[0].key !== key;
  return (
    <ScreenFrame title="Something went wrong">
      <FaultMessage
        title="This screen hit a fault"
        text={
          discardTyping
            ? 'Your saved work is safe, and what you typed here is kept.'
            : 'Your saved work is safe.'
        }
        onRetry={() => resetErrorBoundary()}>
        {isStacked && (
          <ActionButton
            kind="second"
            label="Go back"
            onPress={() => navigation.goBack()}
          />
        )}
        {discardTyping && (
          <ActionButton
            kind="danger"
            label="Open without my typing"
            onPress={async () =>
              (await discardTyping()) && resetErrorBoundary()
            }
          />
        )}
      </FaultMessage>
    </ScreenFrame>
  );
};

export const ScreenBoundary = ({name, children}) => {
  const [keptKeys] = useState(() => new Set());
  return (
    <DeviceStateKeysContext value={keptKeys}>
      <ErrorBoundary
        FallbackComponent={CrashedScreen}
        onError={error => logFault(`${name} screen`, error)}>
        {children}
      </ErrorBoundary>
    </DeviceStateKeysContext>
  );
};
