// Whole, cut and sliver counts, which are also the drawing's key.
import {StyleSheet, View} from 'react-native';
import {Row, Stack, ThemedText, usePalette} from '~components/Common';
import {formatQuantity} from '~core/money';
import {countOf} from '~utils/countOf';
import {CUT_OPACITY} from './TileDrawing';
import {countsSummary} from './wording';

const Key = ({text, tone, fill, opacity}) => {
  const palette = usePalette();
  return (
    <Row gap="sm">
      <View style={[styles.swatch, {borderColor: palette.outline}]}>
        <View style={[styles.ink, {backgroundColor: palette[fill], opacity}]} />
      </View>
      <ThemedText variant="strong" tone={tone}>
        {text}
      </ThemedText>
    </Row>
  );
};

export const TileCounts = ({counts, tiling}) => (
  <Stack gap="xs" role="status">
    {!counts.estimated && (
      <Row wrap spread gap="sm">
        <Key text={`${formatQuantity(counts.whole)} whole`} fill="infoTint" />
        <Key
          text={`${formatQuantity(counts.cut)} cut`}
          fill="accent"
          opacity={CUT_OPACITY}
        />
        <Key
          text={
            counts.slivers > 0
              ? countOf(counts.slivers, 'sliver')
              : 'No slivers'
          }
          tone={counts.slivers > 0 ? 'error' : 'success'}
          fill="error"
        />
      </Row>
    )}
    <ThemedText variant="small" tone="muted">
      {countsSummary(counts, tiling)}
    </ThemedText>
  </Stack>
);

const styles = StyleSheet.create({
  swatch: {width: 14, height: 14, borderWidth: 1},
  ink: {flex: 1},
});
