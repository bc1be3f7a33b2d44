// React Navigation's routers, with each screen as one layer of the page. Its own views hide a
// covered screen with `display: none`. Rows then measure 0 high, so FlashList draws all of them.
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
  useTheme,
} from '@react-navigation/native';
import {memo, useLayoutEffect, useState} from 'react';
import {expectOwnMove} from './browserBack';
import {closeTopModal} from './modals';

const isBackOrForward = () => window.event?.type === 'popstate';

// Closes an open sheet on Forward, and on Back where browserBack.web.js is not supported.
// Only a move that removes a screen can be prevented. For any other, the sheet closes as
// the screen changes.
const screenListeners = {
  beforeRemove: event => {
    if (isBackOrForward() && closeTopModal()) {
      event.preventDefault();
      event.data.wasForSheet = true;
    }
  },
  blur: () => isBackOrForward() && closeTopModal(),
};

const Screen = memo(({descriptor}) => descriptor.render());

const Layer = ({descriptor, isCovered}) => {
  const {background} = useTheme().colors;
  return (
    <div
      className={isCovered ? 'layer covered' : 'layer'}
      // A covered layer gets no background, which the browser would otherwise still paint.
      style={isCovered ? null : {background}}
      aria-hidden={isCovered}>
      <Screen descriptor={descriptor} />
    </div>
  );
};

const layersOf = ({routes, index}, descriptors) =>
  routes.map(({key}) => ({
    key,
    descriptor: descriptors[key],
    isCovered: key !== routes[index].key,
  }));

const Stack = options => {
  const {state, descriptors, render} = useNavigationBuilder(StackRouter, {
    ...options,
    screenListeners,
  });
  useLayoutEffect(() => expectOwnMove, [state.routes.length]);
  return render(
    layersOf(state, descriptors).map(({key, ...layer}) => (
      <Layer key={key} {...layer} />
    )),
  );
};

const Tabs = ({tabBar, ...options}) => {
  const {state, descriptors, navigation, render} = useNavigationBuilder(
    TabRouter,
    {...options, screenListeners},
  );
  const [visited] = useState(() => new Set());
  visited.add(state.routes[state.index].key);
  return render(
    <>
      {layersOf(state, descriptors)
        .filter(({key}) => visited.has(key))
        .map(({key, ...layer}) => (
          <Layer key={key} {...layer} />
        ))}
      {tabBar({state, descriptors, navigation})}
    </>,
  );
};

export const createStack = createNavigatorFactory(Stack);
export const createTabs = createNavigatorFactory(Tabs);
