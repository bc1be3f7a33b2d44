// Where the first tile goes: a corner or the centre.
import ArrowDownLeft from 'lucide-react-native/icons/square-arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/square-arrow-down-right';
import ArrowUpLeft from 'lucide-react-native/icons/square-arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/square-arrow-up-right';
import Crosshair from 'lucide-react-native/icons/crosshair';
import {StyleSheet, View} from 'react-native';
import {Tappable, ThemedIcon, usePalette} from '~components/Common';
import {SET_OUT_STARTS} from '~core/tiling';
import {radius} from '~theme';

const ICONS = {
  top_left: ArrowUpLeft,
  top_right: ArrowUpRight,
  centre: Crosshair,
  bottom_left: ArrowDownLeft,
  bottom_right: ArrowDownRight,
};

export const StartButtons = ({value, onChange}) => {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label="Start from"
      style={[
        styles.starts,
        {backgroundColor: palette.card, borderColor: palette.border},
      ]}>
      {SET_OUT_STARTS.map(start => {
        const isChosen = start.value === value;
        return (
          <Tappable
            key={start.value}
            role="radio"
            label={start.label}
            aria-checked={isChosen}
            onPress={() => onChange(start.value)}
            style={[
              styles.start,
              isChosen && {backgroundColor: palette.selected},
            ]}>
            <ThemedIcon
              icon={ICONS[start.value]}
              tone={isChosen ? 'onSelected' : 'text'}
            />
          </Tappable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  starts: {flexDirection: 'row', borderRadius: radius.control, borderWidth: 1},
  start: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
