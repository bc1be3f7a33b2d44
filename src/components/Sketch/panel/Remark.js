// A hint or warning above the tools, with buttons to act on it.
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  ActionButton,
  ThemedText,
  useIsLargeText,
  usePalette,
} from '~components/Common';
import {radius, sizes, space, tintOf} from '~theme';

// With large text it scrolls within this fraction of the window's height, so that the
// drawing stays in view.
const MOST_OF_WINDOW = 0.15;

export const Remark = ({tone, text, actions = []}) => {
  const palette = usePalette();
  const isLarge = useIsLargeText();
  const maxHeight = useWindowDimensions().height * MOST_OF_WINDOW;
  const remark = (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[
        styles.remark,
        !isLarge && styles.abreast,
        tone && {backgroundColor: tintOf(palette, tone)},
      ]}>
      <ThemedText
        variant="small"
        tone={tone ?? 'muted'}
        align={tone ? 'left' : 'center'}
        style={styles.text}>
        {text}
      </ThemedText>
      {actions.map(action => (
        <ActionButton key={action.label} kind="second" compact {...action} />
      ))}
    </View>
  );
  return isLarge ? (
    <ScrollView key={text} tabIndex={0} persistentScrollbar style={{maxHeight}}>
      {remark}
    </ScrollView>
  ) : (
    remark
  );
};

const styles = StyleSheet.create({
  abreast: {flexDirection: 'row', alignItems: 'center'},
  remark: {
    gap: space.xs,
    minHeight: sizes.target,
    marginHorizontal: space.xs,
    marginBottom: space.xs,
    padding: space.xs,
    borderRadius: radius.control,
  },
  text: {flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm},
});
