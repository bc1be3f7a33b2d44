// One row of a list. `trailing` is inside the tappable area, and `actions` are buttons
// beside it. It has no aria-label, so that a screen reader reads all of its text and not
// only the title.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '~context/TextScaleContext';
import {sizes, space} from '~theme';
import {IconTile, ThemedIcon} from './ThemedIcon';
import {Tappable} from './Tappable';
import {ThemedText} from './ThemedText';

export const ListRow = ({
  title,
  titleLines = 2,
  subtitle,
  icon,
  tone,
  leading = icon && <IconTile icon={icon} tone={tone} />,
  value,
  trailing,
  actions,
  onPress,
  chevron = Boolean(onPress) && !actions && !trailing && !value,
  ...rest
}) => {
  const Body = onPress ? Tappable : View;
  const isLarge = useIsLargeText();
  const end =
    value || trailing ? (
      <View style={isLarge ? styles.under : styles.end}>
        {value ? <ThemedText variant="strong">{value}</ThemedText> : null}
        {trailing}
      </View>
    ) : null;
  const body = (
    <Body
      style={[styles.body, actions && styles.beside]}
      onPress={onPress}
      {...rest}>
      {!isLarge || !icon ? leading : null}
      <View style={styles.words}>
        <ThemedText variant="strong" numberOfLines={titleLines || undefined}>
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText variant="small" tone="muted" numberOfLines={3}>
            {subtitle}
          </ThemedText>
        ) : null}
        {isLarge && end}
      </View>
      {!isLarge && end}
      {chevron && (
        <ThemedIcon icon={ChevronRight} tone="muted" size={sizes.smallIcon} />
      )}
    </Body>
  );
  return actions ? (
    <View style={styles.row}>
      {body}
      <View style={styles.actions}>{actions}</View>
    </View>
  ) : (
    body
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  beside: {flex: 1},
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.input,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: {flex: 1, minWidth: 0},
  end: {alignItems: 'flex-end', gap: space.xs, maxWidth: '50%'},
  under: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  actions: {flexDirection: 'row', gap: space.sm, paddingRight: space.sm},
});
