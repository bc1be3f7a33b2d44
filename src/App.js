// The app's root: providers, routes, and the confirm and toast overlays.
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ConfirmHost, ToastHost} from '~components/Common';
import {AppBoundary} from '~components/Faults/AppBoundary';
import {ConfirmProvider} from '~context/ConfirmContext';
import {FooterProvider} from '~context/FooterContext';
import {PaletteProvider} from '~context/PaletteContext';
import {TextScaleProvider} from '~context/TextScaleContext';
import {usePreferences} from '~hooks/device/usePreferences';
import {WorkspaceProvider} from '~providers/WorkspaceProvider';
import {Routes} from '~routes/Routes';

const Screens = () => (
  <PaletteProvider theme={usePreferences().theme}>
    <ConfirmProvider>
      <StatusBar barStyle="light-content" />
      <FooterProvider>
        <Routes />
        <ConfirmHost />
        <ToastHost />
      </FooterProvider>
    </ConfirmProvider>
  </PaletteProvider>
);

export const App = () => (
  <GestureHandlerRootView style={styles.fill}>
    <SafeAreaProvider>
      <AppBoundary>
        <WorkspaceProvider>
          <TextScaleProvider>
            <Screens />
          </TextScaleProvider>
        </WorkspaceProvider>
      </AppBoundary>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({fill: {flex: 1}});
