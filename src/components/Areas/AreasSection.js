// A job's measurements, and the two ways to add to them.
import {useNavigation} from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import {
  ActionButton,
  Card,
  ListRow,
  Row,
  Section,
  ThemedText,
} from '~components/Common';
import {useJobRecords} from '~hooks/records/useRecordIndex';
import {useUnsavedSketch} from '~hooks/sketch/useUnsavedSketch';
import {AreaCard} from './AreaCard';

export const AreasSection = ({jobId}) => {
  const {navigate} = useNavigation();
  const jobRecords = useJobRecords(jobId);
  const [unfinished] = useUnsavedSketch(jobId);
  const sketch = () => navigate('AreaSketch', {jobId});
  return (
    <Section title="Areas">
      {jobRecords.areas.map(area => (
        <AreaCard key={area.id} area={area} jobRecords={jobRecords} />
      ))}
      {unfinished && (
        <Card rows>
          <ListRow
            icon={PencilRuler}
            tone="warning"
            title="Unfinished sketch"
            subtitle="Kept on this device. Carry on where you stopped."
            onPress={sketch}
          />
        </Card>
      )}
      {!unfinished && jobRecords.areas.length === 0 && (
        <ThemedText variant="small" tone="muted">
          Nothing measured yet. Sketch the room, or type a plain rectangle.
        </ThemedText>
      )}
      <Row gap="sm" wrap>
        {!unfinished && (
          <ActionButton
            kind="second"
            compact
            grow
            icon={PencilRuler}
            label="Sketch an area"
            onPress={sketch}
          />
        )}
        <ActionButton
          kind="second"
          compact
          grow
          icon={Calculator}
          label="Calculator"
          onPress={() => navigate('Calculators', {jobId})}
        />
      </Row>
    </Section>
  );
};
