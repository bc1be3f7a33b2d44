// The palette's colours as StyleSheet styles, for components that appear many times on a
// screen. They are faster than inline colours, which a browser parses again on every render.
import {StyleSheet} from 'react-native';

const paintFor = ({isDark, shadow, floatShadow, ...colours}) => {
  const each = property =>
    StyleSheet.create(
      Object.fromEntries(
        Object.entries(colours).map(([name, colour]) => [
          name,
          {[property]: colour},
        ]),
      ),
    );
  return {
    ink: each('color'),
    fill: each('backgroundColor'),
    edge: each('borderColor'),
    ...StyleSheet.create({raised: {boxShadow: shadow}}),
  };
};

const paints = {};

/**
 * `ink[name]` is a text colour, `fill[name]` a background and `edge[name]` a border.
 * `raised` is a card's shadow.
 */
export const paintOf = palette =>
  (paints[palette.isDark] ??= paintFor(palette));
