// The height at the bottom of the screen that the floating tab bar or the home indicator covers.
import {createContext, useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, space} from '~theme';

export const OverTabBar = createContext(false);

export const useIsTabScreen = () => useContext(OverTabBar);

export const useBottomInset = () => {
  const {bottom} = useSafeAreaInsets();
  return useIsTabScreen() ? bottom + sizes.tabBar + space.md : bottom;
};
