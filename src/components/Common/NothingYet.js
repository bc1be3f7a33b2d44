// A list's empty state: why it is empty, and an optional button.
import {StyleSheet, View} from 'react-native';
import {space} from '~theme';
import {ActionButton} from './ActionButton';
import {GlyphTile} from './Glyph';
import {Words} from './Words';

export const NothingYet = ({icon, title, text, action}) => (
  <View style={styles.empty}>
    {icon && <GlyphTile icon={icon} size={64} />}
    <View style={styles.words}>
      <Words variant="heading" align="center">
        {title}
      </Words>
      {text ? (
        <Words tone="muted" align="center">
          {text}
        </Words>
      ) : null}
    </View>
    {action && <ActionButton {...action} />}
  </View>
);

const styles = StyleSheet.create({
  empty: {alignItems: 'center', gap: space.lg, padding: space.xl},
  words: {gap: space.xs, maxWidth: 360},
});
