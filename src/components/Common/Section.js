// A titled part of a screen, with a `note` or one `action` at the right of its title.
import {StyleSheet} from 'react-native';
import {useIsLargeText} from '~context/TextScaleContext';
import {space} from '~theme';
import {ActionButton} from './ActionButton';
import {Row, Stack} from './Layout';
import {ThemedText} from './ThemedText';

export const Section = ({title, note, action, children}) => {
  const isLarge = useIsLargeText();
  return (
    <Stack style={styles.section}>
      <Row gap="sm" wrap={isLarge}>
        <ThemedText
          variant="heading"
          role="heading"
          aria-level={2}
          style={isLarge ? styles.wholeTitle : styles.title}>
          {title}
        </ThemedText>
        {note ? (
          <ThemedText variant="label" tone="muted">
            {note}
          </ThemedText>
        ) : null}
        {action && (
          <ActionButton
            kind="quiet"
            style={!isLarge && styles.action}
            {...action}
          />
        )}
      </Row>
      {children}
    </Stack>
  );
};

const styles = StyleSheet.create({
  section: {marginTop: space.xs},
  title: {flex: 1},
  wholeTitle: {flexGrow: 1, flexShrink: 1},
  // Negative margins keep the full touch target without making the title's row taller.
  action: {marginVertical: -space.md, marginRight: -space.sm},
});
