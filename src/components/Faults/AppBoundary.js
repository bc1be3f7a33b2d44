// Catches what a screen's error boundary cannot: crashes above the screens, and errors
// outside rendering.
import {useEffect} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {ToastHost, usePalette} from '~components/Common';
import {PaletteProvider} from '~context/PaletteContext';
import {TextScaleProvider} from '~context/TextScaleContext';
import {hideSplash} from '~native/splash';
import {UPDATE_MESSAGES} from '~core/records';
import {onUncaught} from '~native/uncaught';
import {causeOf} from '~services/faults/causeOf';
import {logFault} from '~services/faults/faultLog';
import {column, paintOf, space} from '~theme';
import {notify} from '~utils/notify';
import {FaultMessage} from './FaultMessage';

const UNCAUGHT = {
  offline: 'That did not finish. Check your signal and try again.',
  full: 'That did not finish. This device may be full: free some space and try again.',
  serverFull: 'That did not finish. The server’s disk is full.',
  oldApp: UPDATE_MESSAGES.app,
  oldServer: UPDATE_MESSAGES.server,
  fault: 'Something went wrong. Your saved work is safe.',
};

const reportUncaught = error => {
  logFault('Uncaught', error);
  notify(UNCAUGHT[causeOf(error)], {tone: 'error'});
};

const Page = ({children}) => (
  <SafeAreaView style={[styles.fill, paintOf(usePalette()).fill.ground]}>
    <ScrollView role="main" contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
    <ToastHost />
  </SafeAreaView>
);

// The crash unmounted the store and the navigator, so this must use neither.
const CrashedApp = ({resetErrorBoundary}) => (
  <PaletteProvider>
    <TextScaleProvider>
      <Page>
        <FaultMessage
          title="The app hit a fault"
          text="Your saved work is safe."
          onRetry={() => resetErrorBoundary()}
        />
      </Page>
    </TextScaleProvider>
  </PaletteProvider>
);

const reportCrash = error => {
  logFault('App', error);
  hideSplash();
};

export const AppBoundary = ({children}) => {
  useEffect(() => onUncaught(reportUncaught), []);
  return (
    <ErrorBoundary FallbackComponent={CrashedApp} onError={reportCrash}>
      {children}
    </ErrorBoundary>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  body: {...column, flexGrow: 1, justifyContent: 'center', padding: space.lg},
});
