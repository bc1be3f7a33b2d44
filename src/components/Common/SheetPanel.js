// The modal and panel shared by sheets and confirmations. `above` is drawn over the panel.
// A header or footer that would leave no room for the body scrolls with it.
import X from 'lucide-react-native/icons/x';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePalette} from '~context/PaletteContext';
import {
  PinnedText,
  useIsCramped,
  useIsLargeText,
} from '~context/TextScaleContext';
import {oncePerDoubleTap} from '~patches/doubleTaps';
import {column, radius, space} from '~theme';
import {IconButton} from './IconButton';
import {Row, Stack} from './Layout';
import {ScrollArea} from './ScrollArea';
import {useHeadingFit} from './useHeadingFit';
import {useSlideUp} from './useSlideUp';
import {ThemedText} from './ThemedText';

export const SheetPanel = ({
  title,
  subtitle,
  onClose,
  scroll = true,
  footer,
  isRuled,
  above,
  onHeight,
  children,
}) => {
  const palette = usePalette();
  const rise = useSlideUp();
  const {top, bottom} = useSafeAreaInsets();
  const isCramped = useIsCramped();
  const isLarge = useIsLargeText();
  const {isTall} = useHeadingFit(
    [
      [title, 'heading'],
      [subtitle, 'small'],
    ],
    1,
  );
  const headScrolls = scroll && (isTall || isCramped);
  const footScrolls = scroll && isCramped;
  const measure =
    part =>
    ({nativeEvent}) =>
      onHeight?.(part, nativeEvent.layout.height);
  const head = (
    <Row top={isTall} onLayout={measure('head')} style={styles.head}>
      <View style={styles.fill}>
        <PinnedText>
          <ThemedText variant="heading" role="heading" aria-level={2}>
            {title}
          </ThemedText>
          {subtitle ? (
            <ThemedText variant="small" tone="muted">
              {subtitle}
            </ThemedText>
          ) : null}
        </PinnedText>
      </View>
      <IconButton icon={X} label="Close" onPress={onClose} />
    </Row>
  );
  const foot = footer ? (
    <Stack
      gap="sm"
      style={[
        styles.footer,
        isRuled && styles.ruled,
        {borderColor: palette.border},
      ]}>
      <PinnedText>{footer}</PinnedText>
    </Stack>
  ) : null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.fill, {backgroundColor: palette.scrim}]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={oncePerDoubleTap(onClose)}
            onLayout={measure('outside')}
            style={[styles.outside, {minHeight: top + space.xl}]}
          />
          <Animated.View
            style={[
              styles.panel,
              rise,
              !scroll && (isLarge ? styles.whole : styles.tall),
              {backgroundColor: palette.card, paddingBottom: bottom + space.md},
            ]}>
            {!headScrolls && head}
            {scroll ? (
              <ScrollArea
                head={headScrolls && head}
                foot={footScrolls && foot}
                style={styles.scroller}
                contentStyle={styles.body}>
                {children}
              </ScrollArea>
            ) : (
              <View style={styles.fill}>{children}</View>
            )}
            {!footScrolls && foot}
          </Animated.View>
        </KeyboardAvoidingView>
        {above}
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  // A browser focuses the backdrop when the sheet opens, so hide its focus ring.
  outside: {flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0},
  panel: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: radius.float,
    borderTopRightRadius: radius.float,
  },
  tall: {flexBasis: '85%'},
  whole: {flexBasis: '100%'},
  head: {padding: space.sm, paddingLeft: space.lg, paddingTop: space.md},
  scroller: {flexGrow: 0},
  body: {paddingHorizontal: space.lg, paddingBottom: space.md, gap: space.lg},
  ruled: {borderTopWidth: 1, paddingTop: space.md},
  footer: {paddingHorizontal: space.lg, paddingTop: space.sm},
});
