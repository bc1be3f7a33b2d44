// A Lucide icon in one of the palette's colours, bare or on a tinted square.
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {paintOf, radius, sizes} from '~theme';

export const ThemedIcon = memo(
  ({icon: Icon, tone = 'text', size = sizes.icon}) => (
    <Icon aria-hidden color={usePalette()[tone]} size={size} />
  ),
);

export const IconTile = ({icon, tone = 'info', size = 40}) => (
  <View
    style={[
      styles.tile,
      {width: size, height: size},
      paintOf(usePalette()).fill[`${tone}Tint`],
    ]}>
    <ThemedIcon icon={icon} tone={tone} size={size / 2} />
  </View>
);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
