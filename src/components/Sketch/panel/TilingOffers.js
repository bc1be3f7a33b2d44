// One-tap offers for the chosen fitting: to tile its own faces, or the walls behind it.
import {StyleSheet, View} from 'react-native';
import {Chip} from '~components/Common';
import {isSolidTiled, kindOfFeature, wallsOn} from '~core/geometry/editor';
import {space} from '~theme';

const OWN_FACES = {
  panels: ['Tile its panels', 'Panels tiled'],
  box: ['Tile its faces', 'Faces tiled'],
  wall: ['Tile its sides', 'Sides tiled'],
};

/** `[{labels, field, isOn}]`, with a label for off and one for on. It is empty for most features. */
export const tilingOffersFor = (draft, face, feature) => {
  if (!feature || face.surface !== 'floor' || feature.role !== 'cutout') {
    return [];
  }
  const {isWet, build} = kindOfFeature(feature);
  return [
    isWet && {
      labels: ['Tile up behind it', 'Tiled up behind'],
      field: 'tilesBehind',
      isOn: feature.tilesBehind,
    },
    build && {
      labels: OWN_FACES[build],
      field: 'isTiled',
      isOn: isSolidTiled(feature, wallsOn(draft, face)),
    },
  ].filter(Boolean);
};

export const TilingOffers = ({offers, moves}) => (
  <View style={styles.line}>
    {offers.map(({labels: [offer, done], field, isOn}) => (
      <Chip
        key={field}
        role="switch"
        aria-checked={isOn}
        selected={isOn}
        label={isOn ? done : offer}
        onPress={() => moves.tileChosen({[field]: !isOn})}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.sm,
    marginBottom: space.xs,
  },
});
