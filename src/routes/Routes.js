// The navigators. The account's phase decides the screens: sign-in and set-up, or the tabs
// with the other screens stacked above them.
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {useEffect, useMemo, useRef} from 'react';
import {OverTabBar, usePalette} from '~components/Common';
import {ScreenBoundary} from '~components/Faults/ScreenBoundary';
import {useAccount} from '~hooks/account/useAccount';
import {useSignInLinks} from '~hooks/account/useSignInLinks';
import {hideSplash} from '~native/splash';
import {createStack, createTabs} from '~patches/navigators';
import {FirstRun} from '~screens/account/BusinessSetup';
import {ChoosePassword} from '~screens/account/ChoosePassword';
import {FirstSync} from '~screens/account/FirstSync';
import {SignIn} from '~screens/account/SignIn';
import {CannotOpen} from '~screens/faults/CannotOpen';
import {addresses} from './addresses';
import {featureScreens} from './features';
import {FloatingTabs} from './FloatingTabs';
import {tabs} from './tabs';

const Stack = createStack();
const Tab = createTabs();

const OWN_HEADER = {headerShown: false};
// A swipe across the sketch must drag a wall, and not leave the screen.
const OPTIONS = {AreaSketch: {gestureEnabled: false}};
const AT_HOME = {routes: [{name: 'Tabs'}]};
const ONE_TITLE = {enabled: false};

const drawTabBar = props => <FloatingTabs {...props} />;

const inBoundary = ({route, children}) => (
  <ScreenBoundary name={route.name}>{children}</ScreenBoundary>
);

const Tabs = () => (
  <OverTabBar value>
    <Tab.Navigator
      screenOptions={OWN_HEADER}
      screenLayout={inBoundary}
      tabBar={drawTabBar}>
      {Object.entries(tabs).map(([name, {screen, icon}]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screen}
          options={{icon}}
        />
      ))}
    </Tab.Navigator>
  </OverTabBar>
);

const SCREENS_BY_PHASE = {
  unopened: {CannotOpen},
  signedOut: {SignIn},
  noPassword: {ChoosePassword},
  firstSync: {FirstSync},
  setup: {FirstRun},
  ready: {Tabs, ...featureScreens},
};

const useNavigationTheme = () => {
  const {isDark, ground} = usePalette();
  return useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return {...base, colors: {...base.colors, background: ground}};
  }, [isDark, ground]);
};

export const Routes = () => {
  const {phase} = useAccount();
  const theme = useNavigationTheme();
  useSignInLinks();
  const isReady = phase === 'ready';

  // Follow the page's URL only once. After a sign-out it still points at the previous
  // account's screen.
  const isAddressSpent = useRef(false);
  useEffect(
    () => () => {
      isAddressSpent.current ||= phase === 'ready' || phase === 'setup';
    },
    [phase],
  );

  return phase === 'starting' ? null : (
    <NavigationContainer
      key={phase}
      theme={theme}
      linking={isReady ? addresses : undefined}
      initialState={isReady && isAddressSpent.current ? AT_HOME : undefined}
      documentTitle={ONE_TITLE}
      onReady={hideSplash}>
      <Stack.Navigator screenOptions={OWN_HEADER} screenLayout={inBoundary}>
        {Object.entries(SCREENS_BY_PHASE[phase]).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={screen}
            options={OPTIONS[name]}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
