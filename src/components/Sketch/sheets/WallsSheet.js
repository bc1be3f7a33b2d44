// Raises walls from the floor plan: the tiling's height and the ceiling's, and which walls are tiled.
import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {
  ActionButton,
  Fields,
  Sheet,
  SwitchRow,
  useFields,
} from '~components/Common';
import {wallHeightFields} from '~config/roomFields';
import {faceOf, formatLength} from '~core/geometry';
import {
  ceilingOf,
  draftOf,
  isOpening,
  predatesCeilings,
  tiledWallsOf,
  wallsOn,
} from '~core/geometry/editor';
import {sizes, space} from '~theme';
import {PickedWalls} from './PickedWalls';

const actionLabel = count =>
  count ? `Tile ${count} ${count > 1 ? 'walls' : 'wall'}` : 'Tile no walls';

export const WallsSheet = ({face, state, moves}) => {
  const draft = draftOf(state);
  const {sketch} = draft;
  const floor = faceOf(draft, face.floorId ?? face.id);
  const {edges} = floor;
  const walls = wallsOn(draft, floor);
  const tiled = walls.filter(wall => wall.isTiled);
  const ceilingM = ceilingOf(sketch);
  const width =
    Math.min(useWindowDimensions().width, sizes.column) - 2 * space.lg;
  const [picked, setPicked] = useState(
    (tiled.length ? tiled.map(wall => wall.floorEdge) : edges).map(
      edge => edge.id,
    ),
  );
  const form = useFields(wallHeightFields(state.lengthUnit), {
    values: {
      heightM:
        tiledWallsOf(sketch).length > 0 && sketch.tilingHeightM < ceilingM
          ? sketch.tilingHeightM
          : null,
      ceilingM,
    },
  });

  const hintOf = ({id, name, lengthM}) => {
    const wall = walls.find(each => each.floorEdge.id === id);
    const lost =
      wall?.isTiled && !picked.includes(id)
        ? wall.stored.features.filter(feature => !isOpening(feature))
        : [];
    const length = formatLength(lengthM, state.lengthUnit);
    if (lost.length > 0) {
      return `Goes with it: ${lost.map(feature => feature.name).join(', ')}`;
    }
    return wall && !wall.name.endsWith(`Wall ${name}`)
      ? `${wall.name}, ${length}`
      : length;
  };
  const raise = form.submit((read, changed) => {
    if (read.heightM > changed.ceilingM) {
      form.refuse('heightM', 'This is above the ceiling.');
      return;
    }
    moves.closeSheet();
    moves.tileWalls(floor, picked, {
      heightM: read.heightM ?? read.ceilingM,
      ceilingM:
        changed.ceilingM ??
        (predatesCeilings(sketch) ? ceilingM : sketch.ceilingM),
    });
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
        floor={floor}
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
