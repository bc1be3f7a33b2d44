// The drawing as a plain list of fields, for screen readers and keyboards.
import Spline from 'lucide-react-native/icons/spline';
import {StyleSheet} from 'react-native';
import {
  Card,
  IconButton,
  ListRow,
  ScrollArea,
  Section,
  Stack,
  TextField,
  ThemedText,
} from '~components/Common';
import {zonesOf} from '~core/geometry';
import {
  draftOf,
  faceIn,
  featureMeasures,
  featureSizeText,
  openingsOf,
  outlineMeasures,
} from '~core/geometry/editor';
import {formatArea} from '~core/money';
import {space} from '~theme';
import {lengthsText, placeholderOf} from '../wording';

const STATE_HINTS = {
  drawn: 'Only drawn',
  traced: 'Traced from the picture',
  workedOut: 'Worked out from the others',
};
const ROLE_WORDS = {
  cutout: 'Deducted',
  marker: 'Not deducted',
  niche: 'Adds its sides',
  zone: 'Zone',
};

const MeasureField = ({measure, state, moves, end}) => {
  const {key, label} = measure;
  const shown = placeholderOf(measure, state.lengthUnit);
  const {text, problem, offers} = state.typing[key] ?? {};
  return (
    <TextField
      label={label}
      hint={STATE_HINTS[measure.state] ?? measure.hint}
      value={text ?? (measure.state === 'typed' ? shown : '')}
      placeholder={shown}
      suffix={state.lengthUnit}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      onChange={typed => moves.typeText(key, typed)}
      onBlur={() => moves.applyTyping(key)}
      onSubmitEditing={() => moves.applyTyping(key)}
      onOffer={offer => moves.acceptOffer(key, offer)}
      {...{problem, offers, end}}
    />
  );
};

const OutlineFields = ({state, moves, face}) =>
  outlineMeasures(draftOf(state), face).map(measure => {
    const edge = face.edges.find(({id}) => measure.key === `edge:${id}`);
    const reshape = edge && (
      <IconButton
        icon={Spline}
        label={`Reshape ${edge.name}`}
        onPress={() => moves.openSheet('reshape', edge.id)}
      />
    );
    return (
      <MeasureField
        key={measure.key}
        end={reshape}
        {...{measure, state, moves}}
      />
    );
  });

const FeatureCard = ({state, moves, face, feature}) => {
  const isOpen = state.chosen?.featureId === feature.id;
  const size = featureSizeText(feature, state.lengthUnit);
  return (
    <Card rows>
      <ListRow
        title={feature.name}
        subtitle={[size, ROLE_WORDS[feature.role]].filter(Boolean).join(' · ')}
        aria-expanded={isOpen}
        onPress={() =>
          moves.choose(isOpen ? null : {kind: 'feature', featureId: feature.id})
        }
      />
      {isOpen && (
        <Stack style={styles.padded}>
          {featureMeasures(draftOf(state).sketch, face, feature).map(
            measure => (
              <MeasureField key={measure.key} {...{measure, state, moves}} />
            ),
          )}
        </Stack>
      )}
    </Card>
  );
};

export const MeasureList = ({state, moves}) => {
  const face = faceIn(state);
  const features = face.features.filter(feature => !feature.isFromFloor);
  const openings = openingsOf(face, draftOf(state).sketch);
  if (!face.corners.length) {
    return (
      <ScrollArea contentStyle={styles.padded}>
        <ThemedText tone="muted">
          Choose a shape, and its lengths are listed here.
        </ThemedText>
      </ScrollArea>
    );
  }
  return (
    <ScrollArea contentStyle={styles.padded}>
      <Section title="Lengths">
        <OutlineFields {...{state, moves, face}} />
      </Section>
      <Section title="Cut-outs and zones">
        {features.length + openings.length === 0 && (
          <ThemedText tone="muted">None yet. Add has them all.</ThemedText>
        )}
        {features.map(feature => (
          <FeatureCard key={feature.id} {...{state, moves, face, feature}} />
        ))}
        {openings.map(({id, name, edge, faceId}) => (
          <Card key={id} rows>
            <ListRow
              title={name}
              subtitle={`On wall ${edge.name}`}
              onPress={() => moves.showOpening({id, faceId})}
            />
          </Card>
        ))}
      </Section>
      <Section title="To tile">
        <Card rows>
          {zonesOf(draftOf(state)).map(zone => (
            <ListRow
              key={zone.id}
              title={zone.name}
              subtitle={lengthsText([zone], state.lengthUnit)}
              value={formatArea(zone.areaM2)}
            />
          ))}
        </Card>
      </Section>
    </ScrollArea>
  );
};

const styles = StyleSheet.create({padded: {padding: space.lg, gap: space.lg}});
