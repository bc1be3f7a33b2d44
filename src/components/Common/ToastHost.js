// Shows what `notify` says, above the tab bar or the main button.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect, useState} from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {useFooterHeight} from '~context/FooterContext';
import {usePalette} from '~context/PaletteContext';
import {PinnedText, useIsLargeText} from '~context/TextScaleContext';
import {column, radius, sizes, space} from '~theme';
import {carryToastOver, dismissToast} from '~utils/notify';
import {ThemedIcon} from './ThemedIcon';
import {Tappable} from './Tappable';
import {ThemedText} from './ThemedText';

export const toneIcons = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

const Message = ({text, tone, action, isAtFoot}) => {
  const {bottom} = useSafeAreaInsets();
  const footer = Math.max(useFooterHeight(), bottom + sizes.tabBar + space.md);
  const palette = usePalette();
  const isLarge = useIsLargeText();
  const isFault = tone === 'error';
  const ink = isFault ? 'error' : 'onSelected';
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  const act = () => {
    dismissToast();
    action.onPress();
  };
  // Only the action button takes touches. The rest pass through to the screen below.
  return (
    <View style={[styles.column, isAtFoot && {paddingBottom: footer}]}>
      <View
        role="alert"
        style={[
          styles.toast,
          !isLarge && styles.abreast,
          {
            backgroundColor: isFault ? palette.errorTint : palette.selected,
            boxShadow: palette.floatShadow,
          },
        ]}>
        <View style={styles.message}>
          {!isLarge && <ThemedIcon icon={toneIcons[tone] ?? Info} tone={ink} />}
          <ThemedText variant="label" tone={ink} style={styles.text}>
            {text}
          </ThemedText>
        </View>
        {action && (
          <Tappable
            onPress={act}
            style={[styles.action, {borderColor: palette[ink]}]}>
            <ThemedText variant="strong" tone={ink} align="center">
              {action.label}
            </ThemedText>
          </Tappable>
        )}
      </View>
    </View>
  );
};

const config = {
  message: ({isVisible, text1, position, props}) =>
    isVisible ? (
      <PinnedText>
        <Message text={text1} isAtFoot={position === 'bottom'} {...props} />
      </PinnedText>
    ) : null,
};

export const ToastHost = ({inSheet, ...placing}) => {
  useEffect(() => (inSheet ? carryToastOver : undefined), [inSheet]);
  return (
    <Toast
      type="message"
      config={config}
      position="bottom"
      swipeable={false}
      bottomOffset={space.sm}
      {...placing}
    />
  );
};

/**
 * Over a sheet, a toast is at the top of the screen, or below the sheet's header if it
 * would cover that.
 */
export const SheetToastHost = ({heights}) => {
  const insets = useSafeAreaInsets();
  const third = useWindowDimensions().height / 3;
  const [headFoot, setHeadFoot] = useState(0);
  const clearHead = () => {
    const {outside, head} = heights.current;
    setHeadFoot(outside < third ? outside + head : 0);
  };
  return (
    <View style={[styles.layer, {top: Math.max(headFoot, insets.top)}]}>
      <ToastHost
        inSheet
        position="top"
        topOffset={space.md}
        onShow={clearHead}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  column: {...column, paddingHorizontal: space.lg, pointerEvents: 'box-none'},
  abreast: {flexDirection: 'row', alignItems: 'center'},
  toast: {
    padding: space.xs,
    borderRadius: radius.card,
    pointerEvents: 'box-none',
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    pointerEvents: 'none',
  },
  text: {flex: 1},
  action: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
