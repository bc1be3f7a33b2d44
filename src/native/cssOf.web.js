// A React Native style as an element's `className` and `style`. react-native-web
// works that out afresh for every element; here each run of styles is done once.
import {StyleSheet} from 'react-native-web';

const known = {after: new WeakMap()};

const stepThrough = (from, style) => {
  if (Array.isArray(style)) {
    return style.reduce(stepThrough, from);
  }
  if (style && !(from.after ??= new WeakMap()).has(style)) {
    from.after.set(style, {});
  }
  return style ? from.after.get(style) : from;
};

/** `base` is a class in web/elements.css, which any style overrides. */
export const cssOf = (base, style) => {
  const [classes, inline] = (stepThrough(known, style).css ??= StyleSheet([
    style,
  ]));
  return {className: `${base} ${classes}`, style: inline};
};
