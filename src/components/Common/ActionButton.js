// A button with a label. While an async `onPress` runs, it shows a spinner and ignores taps.
import {ActivityIndicator, StyleSheet} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {useIsLargeText} from '~context/TextScaleContext';
import {paintOf, radius, sizes, space} from '~theme';
import {ThemedIcon} from './ThemedIcon';
import {Row} from './Layout';
import {Tappable} from './Tappable';
import {usePress} from './usePress';
import {ThemedText} from './ThemedText';

const KINDS = {
  main: {fill: 'accent', edge: 'accent', ink: 'onAccent'},
  second: {fill: 'card', edge: 'outline', ink: 'text'},
  quiet: {fill: 'clear', edge: 'clear', ink: 'info'},
  danger: {fill: 'errorTint', edge: 'errorTint', ink: 'error'},
};

export const ActionButton = ({
  label,
  kind = 'main',
  icon,
  onPress,
  busy,
  compact = kind === 'quiet',
  grow,
  style,
  ...rest
}) => {
  const palette = usePalette();
  const [press, isRunning] = usePress(onPress);
  const {fill, edge, ink} = KINDS[kind];
  const isBusy = Boolean(busy || isRunning);
  return (
    <Tappable
      label={label}
      aria-busy={isBusy}
      onPress={busy ? undefined : press}
      style={[
        styles.button,
        compact ? styles.compact : styles.full,
        grow && styles.grow,
        paintOf(palette).fill[fill],
        paintOf(palette).edge[edge],
        style,
      ]}
      {...rest}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <ThemedIcon icon={icon} tone={ink} size={sizes.smallIcon} />
      )}
      <ThemedText
        variant={compact ? 'label' : 'strong'}
        tone={ink}
        align="center"
        style={styles.label}>
        {label}
      </ThemedText>
    </Tappable>
  );
};

/** A row for buttons that `grow`. With large text, it wraps. */
export const ButtonRow = props => (
  <Row gap="sm" wrap={useIsLargeText()} {...props} />
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  full: {minHeight: sizes.input, paddingHorizontal: space.lg},
  compact: {paddingHorizontal: space.md},
  grow: {flexGrow: 1, flexShrink: 1},
  label: {flexShrink: 1},
});
