// A blank drawing: floor or wall, and the shapes to start from.
import ImageIcon from 'lucide-react-native/icons/image';
import {StyleSheet, View} from 'react-native';
import {Segments, ThemedIcon} from '~components/Common';
import {STARTING_SHAPES} from '~core/geometry/editor';
import {space} from '~theme';
import {PlanThumbnail} from '../PlanThumbnail';
import {ToolRow} from './ToolRow';

const SURFACES = [
  {value: 'floor', label: 'Floor'},
  {value: 'wall', label: 'Wall'},
];

// A flight from the side, for its button.
const FLIGHT = {
  points: [
    [0, 3],
    [0, 2],
    [1, 2],
    [1, 1],
    [2, 1],
    [2, 0],
    [3, 0],
    [3, 3],
  ].map(([x, y]) => ({x, y})),
};

export const StartTools = ({draft, moves}) => (
  <>
    {draft.sketch.faces.length === 1 && (
      <View style={styles.surface}>
        <Segments
          label="Surface"
          options={SURFACES}
          value={draft.surface}
          onChange={surface => moves.describeArea({surface})}
        />
      </View>
    )}
    <ToolRow
      key={draft.surface}
      scrolls
      tools={[
        {
          text: 'Trace a plan',
          picture: (
            <View style={styles.picture}>
              <ThemedIcon icon={ImageIcon} size={34} />
            </View>
          ),
          onPress: () => moves.openSheet('trace'),
        },
        ...Object.values(STARTING_SHAPES)
          .filter(shape => shape.surfaces.includes(draft.surface))
          .map(shape => ({
            text: shape.name,
            picture: <PlanThumbnail area={shape} width={48} height={42} />,
            onPress: () => moves.startShape(shape.points),
          })),
        draft.surface === 'floor' &&
          draft.sketch.faces.length === 1 && {
            text: 'Stairs',
            picture: <PlanThumbnail area={FLIGHT} width={48} height={42} />,
            onPress: () => moves.openSheet('stairs'),
          },
      ]}
    />
  </>
);

const styles = StyleSheet.create({
  picture: {height: 42, justifyContent: 'center'},
  surface: {paddingHorizontal: space.sm, paddingBottom: space.xs},
});
