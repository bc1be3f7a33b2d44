// In a browser each screen has an address, such as /?screen=JobDetail&jobId=1,
// so that Back and Reload work. It is all in the query: the page is always "/".
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {Platform} from 'react-native';
import {featureScreens} from './features';
import {tabs} from './tabs';

const getPathFromState = ({routes, index = routes.length - 1}) => {
  const route = routes[index];
  if (route.name === 'Tabs') {
    const tab = getFocusedRouteNameFromRoute(route) ?? 'Home';
    return tab === 'Home' ? '/' : `/?screen=${tab}`;
  }
  if (!Object.hasOwn(featureScreens, route.name)) {
    return '/';
  }
  const params = Object.entries(route.params ?? {}).filter(
    ([, value]) => typeof value === 'string',
  );
  return `/?${new URLSearchParams([['screen', route.name], ...params])}`;
};

const getStateFromPath = path => {
  const query = new URLSearchParams(path.split('?')[1]);
  const {screen, ...params} = Object.fromEntries(query);
  if (Object.hasOwn(tabs, screen)) {
    return {routes: [{name: 'Tabs', state: {routes: [{name: screen}]}}]};
  }
  return Object.hasOwn(featureScreens, screen)
    ? {routes: [{name: 'Tabs'}, {name: screen, params}]}
    : undefined;
};

export const addresses = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState,
  getStateFromPath,
};
