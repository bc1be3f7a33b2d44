// A titled part of a screen, with a `note` or one `action` at the right of its title.
import {StyleSheet} from 'react-native';
import {space} from '~theme';
import {ActionButton} from './ActionButton';
import {Row, Stack} from './Layout';
import {Words} from './Words';

export const Section = ({title, note, action, children}) => (
  <Stack style={styles.section}>
    <Row gap="sm">
      <Words
        variant="heading"
        role="heading"
        aria-level={2}
        style={styles.title}>
        {title}
      </Words>
      {note ? (
        <Words variant="label" tone="muted">
          {note}
        </Words>
      ) : null}
      {action && (
        <ActionButton kind="quiet" style={styles.action} {...action} />
      )}
    </Row>
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  section: {marginTop: space.xs},
  title: {flex: 1},
  // The target keeps its size without making the title's line taller.
  action: {marginVertical: -space.md, marginRight: -space.sm},
});
