// Every screen: the header, a body that scrolls or fills, and a pinned footer.
// It keeps all three clear of the keyboard, the safe areas and the tab bar.
// A `wide` screen has a layout of its own for a wide window; the rest keep to a column.
import {useNavigation} from '@react-navigation/native';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {column, sizes, space} from '~theme';
import {useIsWide} from './Columns';
import {PinnedFooter} from './PinnedFooter';
import {ScrollArea} from './ScrollArea';
import {TitleBar} from './TitleBar';
import {useFootRoom, useIsTabScreen} from './useFootRoom';

export const ScreenFrame = ({
  title,
  subtitle,
  action,
  tools,
  onBack,
  inHeader,
  wide,
  scroll = true,
  scrollEnabled,
  isOnlyText,
  footer,
  children,
}) => {
  const palette = usePalette();
  const navigation = useNavigation();
  const footRoom = useFootRoom();
  const canGoBack = !useIsTabScreen() && navigation.canGoBack();
  const paddingBottom = space.xl + (footer ? 0 : footRoom);
  const isWide = useIsWide() && wide;
  const widened = isWide && styles.widened;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, {backgroundColor: palette.ground}]}>
      <TitleBar
        columnStyle={widened}
        title={title}
        subtitle={subtitle}
        action={action}
        tools={tools}
        onBack={onBack ?? (canGoBack ? () => navigation.goBack() : null)}>
        {inHeader}
      </TitleBar>
      {scroll ? (
        <ScrollArea
          scrollEnabled={scrollEnabled}
          // With no control inside it to land on, a keyboard could not scroll it.
          tabIndex={isOnlyText ? 0 : undefined}
          contentStyle={[styles.body, widened, {paddingBottom}]}>
          {children}
        </ScrollArea>
      ) : (
        <View style={[styles.fill, column, widened]}>{children}</View>
      )}
      {footer ? <PinnedFooter isWide={isWide}>{footer}</PinnedFooter> : null}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  widened: {maxWidth: sizes.wideColumn},
  body: {...column, padding: space.lg, gap: space.lg},
});
