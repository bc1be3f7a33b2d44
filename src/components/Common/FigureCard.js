// A card for one headline figure, and a grid that shows two cards to a row.
import {Children, createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {useIsLargeText} from '~context/TextScaleContext';
import {space} from '~theme';
import {Card} from './Card';
import {IconTile} from './ThemedIcon';
import {Row} from './Layout';
import {ThemedText} from './ThemedText';

// At full size, half of a small phone's width fits "£1,234.56" and no more.
const LONG_FIGURE = 9;

const VariantContext = createContext('figure');

export const FigureCard = ({label, value, note, icon, tone, onPress}) => (
  <Card
    style={[styles.card, useIsLargeText() && styles.alone]}
    onPress={onPress}
    aria-label={
      onPress &&
      [label, value, note].filter(part => part || part === 0).join(', ')
    }>
    <Row gap="xs" top style={styles.head}>
      <ThemedText variant="label" tone="muted" style={styles.label}>
        {label}
      </ThemedText>
      {icon && <IconTile icon={icon} tone={tone} size={30} />}
    </Row>
    <ThemedText
      variant={useContext(VariantContext)}
      tone={tone === 'error' ? tone : 'text'}>
      {value}
    </ThemedText>
    {note ? (
      <ThemedText variant="small" tone="muted">
        {note}
      </ThemedText>
    ) : null}
  </Card>
);

/** All of its figures use one text size. Otherwise the shortest amount would look the biggest. */
export const FigureGrid = ({children}) => {
  const isLong = Children.toArray(children).some(
    ({props}) => String(props.value).length > LONG_FIGURE,
  );
  return (
    <Row wrap style={styles.grid}>
      <VariantContext value={isLong ? 'heading' : 'figure'}>
        {children}
      </VariantContext>
    </Row>
  );
};

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
  card: {flexGrow: 1, flexBasis: '40%', gap: 0, padding: space.md},
  alone: {flexBasis: '100%'},
  // Figures side by side stay level when one label takes two lines.
  head: {flexGrow: 1},
  label: {flex: 1, paddingTop: space.xs},
});
