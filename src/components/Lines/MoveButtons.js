// The arrows that move a line or a room: `onMove` is given -1 for up and 1 for down.
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {StyleSheet} from 'react-native';
import {IconButton, Row} from '~components/Common';
import {space} from '~theme';

export const MoveButtons = ({
  name,
  kind = 'tinted',
  isFirst,
  isLast,
  onMove,
}) => (
  <Row gap="xs" style={styles.arrows}>
    <IconButton
      kind={kind}
      icon={ArrowUp}
      label={`Move ${name} up`}
      disabled={isFirst}
      onPress={() => onMove(-1)}
    />
    <IconButton
      kind={kind}
      icon={ArrowDown}
      label={`Move ${name} down`}
      disabled={isLast}
      onPress={() => onMove(1)}
    />
  </Row>
);

const styles = StyleSheet.create({
  arrows: {
    marginLeft: 'auto',
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
});
