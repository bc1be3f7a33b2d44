// The floating tab bar, with an orange mark over the current tab.
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Tappable, ThemedIcon, ThemedText, usePalette} from '~components/Common';
import {column, radius, sizes, space} from '~theme';

// The five names fit a 320-point bar at 120 %, and a wider one in proportion, up to 200 %.
const largestTextAt = width => Math.min(2, (1.2 * width) / 320);

export const FloatingTabs = ({state, descriptors, navigation}) => {
  const palette = usePalette();
  const {bottom} = useSafeAreaInsets();
  const largestText = largestTextAt(useWindowDimensions().width);
  return (
    <View style={[styles.dock, {bottom: bottom + space.sm}]}>
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            backgroundColor: palette.card,
            borderColor: palette.border,
            boxShadow: palette.floatShadow,
          },
        ]}>
        {state.routes.map(({key, name}, index) => {
          const isCurrent = index === state.index;
          const tone = isCurrent ? 'text' : 'muted';
          return (
            <Tappable
              key={key}
              role="tab"
              label={name}
              aria-selected={isCurrent}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}>
              <View
                style={[
                  styles.mark,
                  isCurrent && {backgroundColor: palette.mark},
                ]}
              />
              <ThemedIcon icon={descriptors[key].options.icon} tone={tone} />
              <ThemedText
                variant="tiny"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={largestText}>
                {name}
              </ThemedText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  dock: {position: 'absolute', left: space.sm, right: space.sm},
  bar: {
    ...column,
    flexDirection: 'row',
    height: sizes.tabBar,
    paddingHorizontal: space.xs,
    borderRadius: radius.float,
    borderWidth: 1,
  },
  tab: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2},
  mark: {
    position: 'absolute',
    top: 0,
    width: 32,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
});
