// A screen's header: Back, a title and subtitle, and the screen's buttons. The text is never
// truncated. It wraps, moves below the buttons, or scrolls sideways when height is short.
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {ScrollView, StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {PinnedText} from '~context/TextScaleContext';
import {column, paintOf, radius, sizes, space} from '~theme';
import {IconButton} from './IconButton';
import {Row} from './Layout';
import {ThemedText} from './ThemedText';

export const titleVariantOf = onBack => (onBack ? 'heading' : 'title');

/** `words` is 'beside', 'below' or 'sideways'. `top` is the room left for the status bar. */
export const TitleBar = ({
  title,
  subtitle,
  onBack,
  action,
  tools,
  words,
  top,
  isTight,
  columnStyle,
  children,
}) => {
  const {fill} = paintOf(usePalette());
  const isCrowded = tools.length + (action ? 1 : 0) > 1;
  const heading = (
    <PinnedText>
      <ThemedText
        variant={titleVariantOf(onBack)}
        tone="onHeader"
        role="heading"
        aria-level={1}>
        {title}
      </ThemedText>
      {typeof subtitle === 'string' && subtitle ? (
        <ThemedText variant="small" tone="onHeaderMuted">
          {subtitle}
        </ThemedText>
      ) : (
        subtitle || null
      )}
    </PinnedText>
  );
  const paddingTop = top + (isTight ? space.xs : space.md);
  return (
    <View
      style={[styles.bar, isTight && styles.tight, fill.header, {paddingTop}]}>
      <View style={[styles.column, columnStyle]}>
        <Row gap={isCrowded ? 'xs' : 'sm'} style={styles.line}>
          {onBack && (
            <IconButton
              kind="header"
              icon={ArrowLeft}
              label="Back"
              onPress={onBack}
              style={styles.back}
            />
          )}
          {words === 'sideways' ? (
            <ScrollView
              horizontal
              tabIndex={0}
              style={styles.words}
              contentContainerStyle={styles.lines}>
              {heading}
            </ScrollView>
          ) : (
            <View style={styles.words}>{words === 'beside' && heading}</View>
          )}
          {tools.map(tool => (
            <IconButton key={tool.label} kind="header" {...tool} />
          ))}
          {action && <IconButton kind="main" {...action} />}
        </Row>
        {words === 'below' && <View>{heading}</View>}
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    paddingBottom: space.lg,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  tight: {paddingBottom: space.sm},
  column: {...column, paddingHorizontal: space.lg, gap: space.md},
  line: {minHeight: sizes.target},
  back: {marginRight: space.xs},
  words: {flex: 1, minWidth: 0},
  lines: {flexDirection: 'column'},
});
