// How much of the foot of the screen the floating tab bar or the home bar covers.
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, space} from '~theme';

export const useIsTabScreen = () =>
  useContext(BottomTabBarHeightContext) !== undefined;

export const useFootRoom = () => {
  const {bottom} = useSafeAreaInsets();
  return useIsTabScreen() ? bottom + sizes.tabBar + space.md : bottom;
};
