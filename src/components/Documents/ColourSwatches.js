// Brand colours to tap. `value` is the colour code as it is typed.
import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {FieldFrame, Tappable, usePalette} from '~components/Common';
import {BRAND_COLOURS, brandPalette, parseColour} from '~core/documents';
import {radius, sizes, space} from '~theme';

export const ColourSwatches = ({value, onChange}) => {
  const palette = usePalette();
  const chosen = parseColour(value).value;
  return (
    <FieldFrame label="Brand colour">
      <View role="radiogroup" aria-label="Brand colour" style={styles.grid}>
        {BRAND_COLOURS.map(({value: colour, label}) => (
          <Tappable
            key={colour}
            role="radio"
            label={label}
            aria-checked={colour === chosen}
            onPress={() => onChange(colour)}
            style={[
              styles.swatch,
              {backgroundColor: colour, borderColor: palette.border},
            ]}>
            {colour === chosen && (
              <Check
                aria-hidden
                size={sizes.icon}
                color={brandPalette(colour).onBrand}
              />
            )}
          </Tappable>
        ))}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
  swatch: {
    flexBasis: '18%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 1,
  },
});
