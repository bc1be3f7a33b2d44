// The six calculators' tabs, three to a row.
import {StyleSheet} from 'react-native';
import {
  Row,
  Tappable,
  ThemedIcon,
  ThemedText,
  useIsLargeText,
  usePalette,
} from '~components/Common';
import {KIND_ICONS} from '~config/kindIcons';
import {CALCULATORS} from '~core/tiling';
import {paintOf, radius, sizes, space} from '~theme';

export const CalculatorTabs = ({value, onChange}) => {
  const {fill, edge} = paintOf(usePalette());
  const isLarge = useIsLargeText();
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label="Calculator">
      {Object.entries(CALCULATORS).map(
        ([calculator, {name, kind = 'area'}]) => {
          const isCurrent = calculator === value;
          const tone = isCurrent ? 'onSelected' : 'text';
          const colours = isCurrent
            ? [fill.selected, edge.selected]
            : [fill.card, edge.border];
          return (
            <Tappable
              key={calculator}
              role="radio"
              label={name}
              aria-checked={isCurrent}
              onPress={() => onChange(calculator)}
              style={[styles.tab, isLarge && styles.large, colours]}>
              <ThemedIcon
                icon={KIND_ICONS[kind]}
                tone={tone}
                size={sizes.smallIcon}
              />
              <ThemedText variant="label" tone={tone}>
                {name}
              </ThemedText>
            </Tappable>
          );
        },
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  large: {flexBasis: '40%'},
});
