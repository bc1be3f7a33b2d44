// A list's empty state: why it is empty, and an optional button.
import {StyleSheet, View} from 'react-native';
import {space} from '~theme';
import {ActionButton} from './ActionButton';
import {IconTile} from './ThemedIcon';
import {ThemedText} from './ThemedText';

export const EmptyList = ({icon, title, text, action}) => (
  <View style={styles.empty}>
    {icon && <IconTile icon={icon} size={64} />}
    <View style={styles.words}>
      <ThemedText variant="heading" align="center">
        {title}
      </ThemedText>
      {text ? (
        <ThemedText tone="muted" align="center">
          {text}
        </ThemedText>
      ) : null}
    </View>
    {action && <ActionButton {...action} />}
  </View>
);

const styles = StyleSheet.create({
  empty: {alignItems: 'center', gap: space.lg, padding: space.xl},
  words: {gap: space.xs, maxWidth: 360},
});
