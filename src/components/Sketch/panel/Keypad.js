// Large keys for lengths: figures, units and sums, with Next under the thumb.
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Delete from 'lucide-react-native/icons/delete';
import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Glyph, Tappable, usePalette, Words} from '~components/Common';
import {radius, sizes} from '~theme';

const TALL_WINDOW = 760;

const LOOKS = {
  figure: {fill: 'neutralTint', ink: 'text', variant: 'title', share: 1.3},
  sign: {fill: 'infoTint', ink: 'info', variant: 'strong', share: 1},
  main: {fill: 'selected', ink: 'onSelected', variant: 'strong', share: 2},
};

const figure = (text, label = text) => ({
  look: 'figure',
  text,
  label,
  types: text,
});
const sign = (text, label, types = text) => ({
  look: 'sign',
  text,
  label,
  types,
});
const figures = (...texts) => texts.map(text => figure(text));

const rowsOf = (moves, isLast) => [
  [
    ...figures('7', '8', '9'),
    sign('mm'),
    sign('ft', 'ft', 'ft '),
    {look: 'sign', icon: Delete, label: 'Rub out', types: null},
  ],
  [...figures('4', '5', '6'), sign('cm'), sign('in'), sign('+', 'plus')],
  [
    ...figures('1', '2', '3'),
    sign('m'),
    {
      look: 'sign',
      icon: ArrowLeft,
      label: 'Previous',
      onPress: () => moves.walkOn(-1),
    },
    sign('−', 'minus'),
  ],
  [
    figure(',', 'comma'),
    figure('0'),
    figure('.', 'point'),
    ...(isLast
      ? [
          {
            look: 'main',
            text: 'Done',
            share: 3,
            onPress: () => moves.closeKeypad(),
          },
        ]
      : [
          {
            look: 'sign',
            text: 'Done',
            variant: 'tiny',
            onPress: () => moves.closeKeypad(),
          },
          {look: 'main', text: 'Next', onPress: () => moves.walkOn()},
        ]),
  ],
];

// The gap between keys is inside each target, so six fit a 320-wide phone.
const Key = ({look, text, label = text, icon, onPress, height, ...own}) => {
  const {fill, ink, variant, share} = {...LOOKS[look], ...own};
  const minWidth = sizes.target * Math.floor(share);
  return (
    <Tappable
      label={label}
      onPress={onPress}
      style={{flex: share, minWidth, height}}>
      <View style={[styles.cap, {backgroundColor: usePalette()[fill]}]}>
        {icon ? (
          <Glyph icon={icon} tone={ink} />
        ) : (
          <Words variant={variant} tone={ink} maxFontSizeMultiplier={1.3}>
            {text}
          </Words>
        )}
      </View>
    </Tappable>
  );
};

export const Keypad = memo(({moves, isLast}) => {
  const height =
    useWindowDimensions().height < TALL_WINDOW ? sizes.target : sizes.input;
  return (
    <View role="group" aria-label="Keypad">
      {rowsOf(moves, isLast).map((keys, row) => (
        <View key={row} style={styles.row}>
          {keys.map(({types, ...key}) => (
            <Key
              key={key.label ?? key.text}
              height={height}
              onPress={() => moves.pressKey(types)}
              {...key}
            />
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  cap: {
    flex: 1,
    margin: 2.5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
});
