// A row of tools, each an icon above a label. The row wraps, or scrolls sideways when
// height is short.
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  Tappable,
  ThemedIcon,
  ThemedText,
  useIsCramped,
  useIsLargeText,
} from '~components/Common';
import {sizes, space} from '~theme';

export const Tool = ({
  icon,
  picture,
  text,
  label = text,
  tone = 'text',
  style,
  ...rest
}) => (
  <Tappable label={label} style={[styles.tool, style]} {...rest}>
    {picture ?? <ThemedIcon icon={icon} tone={tone} />}
    <ThemedText variant="tiny" tone={tone} align="center">
      {text}
    </ThemedText>
  </Tappable>
);

/** False tools are skipped. A row that `scrolls` never wraps. */
export const ToolRow = ({tools, scrolls}) => {
  const isLarge = useIsLargeText();
  const buttons = tools
    .filter(Boolean)
    .map(({onPress, ...tool}) => (
      <Tool
        key={tool.text}
        style={[
          styles.shared,
          scrolls && styles.spaced,
          isLarge && styles.apart,
        ]}
        onPress={() => onPress()}
        {...tool}
      />
    ));
  return useIsCramped() || scrolls ? (
    <ScrollView
      horizontal
      persistentScrollbar
      contentContainerStyle={styles.shared}>
      {buttons}
    </ScrollView>
  ) : (
    <View style={styles.row}>{buttons}</View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  tool: {
    minHeight: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.xs,
  },
  spaced: {paddingHorizontal: space.xs},
  apart: {paddingHorizontal: space.md},
  shared: {flexGrow: 1},
});
