// The four buttons that add a line.
import {useNavigation} from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import Package from 'lucide-react-native/icons/package';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Ruler from 'lucide-react-native/icons/ruler';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {ActionButton, Row, useIsLargeText} from '~components/Common';
import {AreaLineSheet} from './AreaLineSheet';
import {LineForm} from './LineSheet';
import {SavedLineSheet} from './SavedLineSheet';

export const AddLines = ({id, jobId, ...shared}) => {
  const navigation = useNavigation();
  const isLarge = useIsLargeText();
  const [adding, setAdding] = useState(null);
  const calculate = () =>
    navigation.navigate('Calculators', {jobId, [`${shared.type}Id`]: id});
  const sources = [
    {label: 'Area × rate', icon: Ruler, Adder: AreaLineSheet},
    {label: 'Saved item', icon: Package, Adder: SavedLineSheet},
    {label: 'Calculator', icon: Calculator},
    {label: 'Free text', icon: PencilLine, Adder: LineForm},
  ];

  return (
    <Row wrap gap="sm" role="group" aria-label="Add a line">
      {sources.map(({Adder, ...button}) => (
        <ActionButton
          key={button.label}
          kind="second"
          compact
          style={[styles.source, isLarge && styles.roomy]}
          onPress={Adder ? () => setAdding({Adder}) : calculate}
          {...button}
        />
      ))}
      {adding && (
        <adding.Adder
          id={id}
          jobId={jobId}
          onClose={() => setAdding(null)}
          {...shared}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  source: {flexGrow: 1, flexBasis: '40%'},
  roomy: {flexBasis: 'auto'},
});
