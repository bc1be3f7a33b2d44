// Loads a phone bundle where there is nothing but JavaScript itself, as on Hermes: no URL, no
// Buffer, no window. Native modules take any call and do nothing, so this proves only that
// every file loads, in the real order, with the globals that React Native and Expo provide.
import {createContext, runInContext} from 'node:vm';

const screen = {width: 390, height: 844, scale: 3, fontScale: 1};

const CONSTANTS = {
  DeviceInfo: {Dimensions: {window: screen, screen}},
  PlatformConstants: {
    Version: 36,
    osVersion: '18.0',
    reactNativeVersion: {major: 0, minor: 86, patch: 3},
  },
  SourceCode: {scriptURL: 'file:///main.jsbundle'},
};

const stubModule = own =>
  new Proxy(own, {
    get: (target, key) =>
      key in target || typeof key === 'symbol' || key === 'then'
        ? target[key]
        : function () {
            return new Promise(() => {});
          },
  });

// Each feature flag is left at its default, and Expo finds no manifest.
const nativeModule = name =>
  name === 'NativeReactNativeFeatureFlagsCxx'
    ? new Proxy({}, {get: () => () => null})
    : stubModule({
        manifest: null,
        manifestString: null,
        getConstants: () => CONSTANTS[name] ?? {},
        getConfig: () => ({config: {}}),
      });

/** Gives the names of the apps that the bundle registers. Throws what it throws. */
export const startBundle = (code, filename) => {
  const modules = new Proxy({}, {get: (_, name) => nativeModule(name)});
  const context = createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule: () => {},
    RN$handleException: error => {
      throw error;
    },
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    HermesInternal: {hasPromise: () => true},
    TextEncoder,
    nativeModuleProxy: modules,
    nativeFabricUIManager: stubModule({}),
    nativeLoggingHook: () => {},
    expo: stubModule({modules}),
    ...Object.fromEntries(
      [
        'setTimeout',
        'clearTimeout',
        'setInterval',
        'clearInterval',
        'requestAnimationFrame',
        'cancelAnimationFrame',
      ].map(name => [name, () => 0]),
    ),
  });
  runInContext(code, context, {filename});
  return [...context.RN$AppRegistry.getAppKeys()];
};
