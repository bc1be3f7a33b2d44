// A bare element has none of a view's measuring methods.
import {UIManager} from 'react-native';

export const placeWithin = (view, ancestor, take) =>
  UIManager.measureLayout(view, ancestor, null, take);
