// Moves the tiles a step at a time: exactly, and without dragging.
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {ActionButton, IconButton, Row} from '~components/Common';

const STEPS_MM = [10, 50, 1];

const WAYS = [
  {name: 'left', icon: ArrowLeft, x: -1, y: 0},
  {name: 'up', icon: ArrowUp, x: 0, y: -1},
  {name: 'down', icon: ArrowDown, x: 0, y: 1},
  {name: 'right', icon: ArrowRight, x: 1, y: 0},
];

export const NudgeButtons = ({onMove, onlySideways}) => {
  const [taps, setTaps] = useState(0);
  const step = STEPS_MM[taps % STEPS_MM.length];
  return (
    <Row gap="xs" wrap>
      {WAYS.map(({name, icon, x, y}) => (
        <IconButton
          key={name}
          repeats
          kind="tinted"
          icon={icon}
          label={`Move ${name}`}
          disabled={onlySideways && y !== 0}
          style={styles.arrow}
          onPress={() => onMove({acrossMm: x * step, downMm: y * step})}
        />
      ))}
      <ActionButton
        kind="second"
        compact
        repeats
        label={`${step} mm`}
        aria-label={`${step} mm a move. Change`}
        style={styles.step}
        onPress={() => setTaps(taps + 1)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  arrow: {flexGrow: 1},
  step: {minWidth: 78},
});
