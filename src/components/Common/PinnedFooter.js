// The bar at the bottom of a screen that holds its main button.
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFooterReport} from '~context/FooterContext';
import {usePalette} from '~context/PaletteContext';
import {PinnedText} from '~context/TextScaleContext';
import {column, paintOf, sizes, space} from '~theme';
import {useBottomInset} from './useBottomInset';

export const PinnedFooter = ({isWide, children}) => {
  const {fill, edge} = paintOf(usePalette());
  const paddingBottom = useBottomInset() + space.md;
  const report = useFooterReport();
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      report(height);
      return () => report(0);
    }, [report, height]),
  );
  return (
    <View
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
      style={[styles.footer, fill.card, edge.border, {paddingBottom}]}>
      <View style={[styles.column, isWide && styles.wide]}>
        <View style={[styles.buttons, isWide && styles.underSecond]}>
          <PinnedText>{children}</PinnedText>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {borderTopWidth: 1, paddingTop: space.md},
  column: {...column, paddingHorizontal: space.lg},
  wide: {maxWidth: sizes.wideColumn},
  buttons: {gap: space.sm},
  underSecond: {width: '50%', alignSelf: 'flex-end', paddingLeft: space.md},
});
