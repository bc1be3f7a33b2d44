// The navy header: back, a title and subtitle, and the screen's buttons.
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePalette} from '~context/PaletteContext';
import {PinnedText, useIsLargeText} from '~context/TextScaleContext';
import {column, radius, sizes, space} from '~theme';
import {IconButton} from './IconButton';
import {Row} from './Layout';
import {Words} from './Words';

export const TitleBar = ({
  title,
  subtitle,
  onBack,
  action,
  tools = [],
  columnStyle,
  children,
}) => {
  const {top} = useSafeAreaInsets();
  const backgroundColor = usePalette().header;
  const shownTools = tools.filter(Boolean);
  // Beside several buttons a title has so little room that its words would break in two.
  const isCrowded = shownTools.length + (action ? 1 : 0) > 1;
  const isLarge = useIsLargeText();
  return (
    <View style={[styles.bar, {backgroundColor, paddingTop: top + space.md}]}>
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
          <View style={styles.words}>
            <PinnedText>
              <Words
                variant={onBack ? 'heading' : 'title'}
                tone="onHeader"
                role="heading"
                aria-level={1}
                numberOfLines={isCrowded && !isLarge ? 1 : 2}>
                {title}
              </Words>
              {typeof subtitle === 'string' && subtitle ? (
                <Words
                  variant="small"
                  tone="onHeaderMuted"
                  numberOfLines={isLarge ? 2 : 1}>
                  {subtitle}
                </Words>
              ) : (
                subtitle || null
              )}
            </PinnedText>
          </View>
          {shownTools.map(tool => (
            <IconButton key={tool.label} kind="header" {...tool} />
          ))}
          {action && <IconButton kind="main" {...action} />}
        </Row>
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
  column: {...column, paddingHorizontal: space.lg, gap: space.md},
  line: {minHeight: sizes.target},
  back: {marginRight: space.xs},
  words: {flex: 1, minWidth: 0},
});
