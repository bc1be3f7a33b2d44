// A search field, made to sit in a header or above a list.
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, TextInput, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {useIsLargeText} from '~context/TextScaleContext';
import {followingTextSize} from '~native/textSize';
import {paintOf, radius, sizes, space, textStyles} from '~theme';
import {ThemedIcon} from './ThemedIcon';
import {IconButton} from './IconButton';

export const SearchBox = ({label, placeholder = label, value, onChange}) => {
  const palette = usePalette();
  const {fill, edge, ink} = paintOf(palette);
  const isLarge = useIsLargeText();
  return (
    <View style={[styles.box, fill.card, edge.outline]}>
      <ThemedIcon icon={Search} tone="muted" size={sizes.smallIcon} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLarge ? 'Search' : placeholder}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, ink.text]}
      />
      {value ? (
        <IconButton
          icon={X}
          label="Clear search"
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  input: {
    ...textStyles.input,
    ...followingTextSize(textStyles.input),
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: space.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
