// Raises walls from the floor plan: a tiling height, and which walls are tiled.
import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {
  ActionButton,
  Fields,
  Sheet,
  SwitchRow,
  useFields,
} from '~components/Common';
import {tilingHeightFields} from '~config/sketchFields';
import {faceOf, formatLength} from '~core';
import {draftOf} from '~core/geometry/editor';
import {sizes, space} from '~theme';
import {PickedWalls} from './PickedWalls';

const actionLabel = count =>
  count ? `Tile ${count} ${count > 1 ? 'walls' : 'wall'}` : 'Tile no walls';

export const WallsSheet = ({state, moves}) => {
  const draft = draftOf(state);
  const {walls, tilingHeightM} = draft.sketch;
  const {edges} = faceOf(draft);
  const width =
    Math.min(useWindowDimensions().width, sizes.column) - 2 * space.lg;
  const [picked, setPicked] = useState(
    walls.length ? walls.map(wall => wall.edgeId) : edges.map(edge => edge.id),
  );
  const form = useFields(tilingHeightFields(state.lengthUnit), {
    values: {heightM: tilingHeightM},
  });

  const hintOf = ({id, lengthM}) => {
    const lost = picked.includes(id)
      ? []
      : walls.find(wall => wall.edgeId === id)?.features;
    return lost?.length
      ? `Goes with it: ${lost.map(feature => feature.name).join(', ')}`
      : formatLength(lengthM, state.lengthUnit);
  };
  const raise = form.submit(({heightM}) => {
    moves.closeSheet();
    moves.tileWalls(picked, heightM);
  });

  return (
    <Sheet
      title="Walls to tile"
      form={form}
      onClose={moves.closeSheet}
      footer={
        <ActionButton label={actionLabel(picked.length)} onPress={raise} />
      }>
      <Fields form={form} />
      <PickedWalls
        area={draft}
        picked={picked}
        width={width}
        lengthUnit={state.lengthUnit}
      />
      <View>
        {edges.map(edge => (
          <SwitchRow
            key={edge.id}
            label={`Wall ${edge.name}`}
            hint={hintOf(edge)}
            value={picked.includes(edge.id)}
            onChange={isOn =>
              setPicked(
                isOn
                  ? [...picked, edge.id]
                  : picked.filter(id => id !== edge.id),
              )
            }
          />
        ))}
      </View>
    </Sheet>
  );
};
