// Every screen: the header, a body that scrolls or fills, and a pinned footer.
// It keeps all three clear of the keyboard, the safe areas and the tab bar.
import {useNavigation} from '@react-navigation/native';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {column, space} from '~theme';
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
  scroll = true,
  scrollEnabled,
  footer,
  children,
}) => {
  const palette = usePalette();
  const navigation = useNavigation();
  const footRoom = useFootRoom();
  const canGoBack = !useIsTabScreen() && navigation.canGoBack();
  const paddingBottom = space.xl + (footer ? 0 : footRoom);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, {backgroundColor: palette.ground}]}>
      <TitleBar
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
          contentStyle={[styles.body, {paddingBottom}]}>
          {children}
        </ScrollArea>
      ) : (
        <View style={[styles.fill, column]}>{children}</View>
      )}
      {footer ? <PinnedFooter>{footer}</PinnedFooter> : null}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  body: {...column, padding: space.lg, gap: space.lg},
});
