// The frame of every screen: a header, a body that scrolls or fills, and a pinned footer.
// It keeps all three clear of the keyboard, the safe areas and the tab bar. A header or
// footer that would leave no room for the body scrolls with it instead.
//
// With `isDrawing`, a tall title scrolls sideways, to leave more height for the canvas. A
// `wide` screen has its own layout for wide windows. Other screens keep to one column.
import {useNavigation} from '@react-navigation/native';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePalette} from '~context/PaletteContext';
import {useIsCramped} from '~context/TextScaleContext';
import {column, paintOf, sizes, space} from '~theme';
import {useIsWide} from './Columns';
import {PinnedFooter} from './PinnedFooter';
import {ScrollArea} from './ScrollArea';
import {TitleBar, titleVariantOf} from './TitleBar';
import {useBottomInset, useIsTabScreen} from './useBottomInset';
import {useHeadingFit} from './useHeadingFit';

export const ScreenFrame = ({
  title,
  subtitle,
  action,
  tools = [],
  onBack,
  inHeader,
  wide,
  scroll = true,
  scrollEnabled,
  isOnlyText,
  isDrawing,
  footer,
  children,
}) => {
  const {fill} = paintOf(usePalette());
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  const footRoom = useBottomInset();
  const isCramped = useIsCramped();
  const canGoBack = !useIsTabScreen() && navigation.canGoBack();
  const goBack = onBack ?? (canGoBack ? () => navigation.goBack() : null);
  const paddingBottom = space.xl + (footer ? 0 : footRoom);
  const isWide = useIsWide() && wide;
  const widened = isWide && styles.widened;

  const shownTools = tools.filter(Boolean);
  const {isBelow, isTall, isVeryTall} = useHeadingFit(
    [
      [title, titleVariantOf(goBack)],
      [subtitle, 'small'],
    ],
    [goBack, action, ...shownTools].filter(Boolean).length,
    isWide ? sizes.wideColumn : sizes.column,
  );
  const headerScrolls = scroll && (isTall || isCramped);
  const footerScrolls = scroll && isCramped;
  const wrapped = isBelow ? 'below' : 'beside';
  const isSideways = isDrawing
    ? isTall || (isCramped && isBelow)
    : !scroll && isVeryTall;
  const header = (
    <TitleBar
      {...{title, subtitle, action}}
      columnStyle={widened}
      tools={shownTools}
      words={isSideways ? 'sideways' : wrapped}
      top={headerScrolls ? 0 : top}
      isTight={isCramped && !scroll}
      onBack={goBack}>
      {inHeader}
    </TitleBar>
  );
  const foot = footer ? (
    <PinnedFooter isWide={isWide}>{footer}</PinnedFooter>
  ) : null;

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, fill.ground]}>
      {headerScrolls ? <View style={[fill.header, {height: top}]} /> : header}
      {scroll ? (
        <ScrollArea
          scrollEnabled={scrollEnabled}
          // A body with no focusable control must be focusable itself, or a
          // keyboard could not scroll it.
          tabIndex={isOnlyText ? 0 : undefined}
          head={headerScrolls && header}
          foot={footerScrolls && foot}
          contentStyle={[styles.body, widened, {paddingBottom}]}>
          {children}
        </ScrollArea>
      ) : (
        <View style={[styles.fill, column, widened]}>{children}</View>
      )}
      {!footerScrolls && foot}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  widened: {maxWidth: sizes.wideColumn},
  body: {...column, padding: space.lg, gap: space.lg},
});
