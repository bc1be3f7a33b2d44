// Large keys for lengths: figures, units and sums, with Next under the thumb.
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Delete from 'lucide-react-native/icons/delete';
import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  Tappable,
  ThemedIcon,
  ThemedText,
  useIsLargeText,
  usePalette,
} from '~components/Common';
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

const BACKSPACE = {look: 'sign', icon: Delete, label: 'Rub out', types: null};
const [MM, CM, M] = ['mm', 'cm', 'm'].map(unit => sign(unit));
const [FT, IN] = [sign('ft', 'ft', 'ft '), sign('in')];
const [PLUS, MINUS] = [sign('+', 'plus'), sign('−', 'minus')];
const FIGURES = [
  figures('7', '8', '9'),
  figures('4', '5', '6'),
  figures('1', '2', '3'),
  [figure(',', 'comma'), figure('0'), figure('.', 'point')],
];

const rowsOf = (moves, isLast, isLarge) => {
  const previous = {
    look: 'sign',
    icon: ArrowLeft,
    label: 'Previous',
    onPress: () => moves.typeNextLength(-1),
  };
  const done = {text: 'Done', closes: true, onPress: () => moves.closeKeypad()};
  const onward = isLast
    ? [{...done, look: 'main', share: 3}]
    : [
        {...done, look: 'sign', ...(isLarge ? {share: 2} : {variant: 'tiny'})},
        {look: 'main', text: 'Next', onPress: () => moves.typeNextLength()},
      ];
  const wider = key => ({...key, share: 1.6});
  // With large text the unit keys must be wider, so there are five columns and a fifth row.
  const signs = isLarge
    ? [
        [wider(MM), BACKSPACE],
        [wider(CM), PLUS],
        [wider(M), MINUS],
        [wider(FT), IN],
        [previous, ...onward],
      ]
    : [[MM, FT, BACKSPACE], [CM, IN, PLUS], [M, previous, MINUS], onward];
  return signs.map((keys, row) => [...(FIGURES[row] ?? []), ...keys]);
};

// The gap between keys is part of each touch target, so that six fit across a 320-point screen.
const Key = ({
  look,
  text,
  label = text,
  icon,
  onPress,
  height,
  closes,
  ...own
}) => {
  const {fill, ink, variant, share} = {...LOOKS[look], ...own};
  const minWidth = sizes.target * Math.floor(share);
  return (
    <Tappable
      repeats={!closes}
      label={label}
      onPress={onPress}
      style={{flex: share, minWidth, height}}>
      <View style={[styles.cap, {backgroundColor: usePalette()[fill]}]}>
        {icon ? (
          <ThemedIcon icon={icon} tone={ink} />
        ) : (
          <ThemedText variant={variant} tone={ink}>
            {text}
          </ThemedText>
        )}
      </View>
    </Tappable>
  );
};

export const Keypad = memo(({moves, isLast}) => {
  const height =
    useWindowDimensions().height < TALL_WINDOW ? sizes.target : sizes.input;
  const isLarge = useIsLargeText();
  return (
    <View role="group" aria-label="Keypad">
      {rowsOf(moves, isLast, isLarge).map((keys, row) => (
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
