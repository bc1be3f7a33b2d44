// A palette's colours as ready-made styles, for the parts that a screen has many of.
// A browser must parse an inline colour again on every render.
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

/** `ink[name]` colours text, `fill[name]` a ground and `edge[name]` a border. `raised` is a card's shadow. */
export const paintOf = palette =>
  (paints[palette.isDark] ??= paintFor(palette));
