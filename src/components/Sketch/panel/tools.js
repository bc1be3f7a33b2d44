// The tools and the hint for the current selection.
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Steps from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Diagonal from 'lucide-react-native/icons/move-diagonal';
import Rotate from 'lucide-react-native/icons/rotate-cw';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import Edges from 'lucide-react-native/icons/square-dashed';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import {
  addDrawing,
  draftOf,
  duplicateFeature,
  FEATURE_KINDS,
  featureOn,
  removeCorner,
  shapeOfFeature,
  turnFeature,
} from '~core/geometry/editor';
import {totalsText} from '../wording';

const tool = (icon, text, onPress, more) => ({icon, text, onPress, ...more});

const done = moves => tool(Check, 'Done', moves.leaveFeature);

const add = moves => tool(Plus, 'Add', moves.openAddSheet);

const forTrail = ({points}, moves) => ({
  hint:
    points.length < 3
      ? 'Tap each corner in turn. Rough is fine: the lengths come next.'
      : 'Tap the ringed corner to close the shape.',
  tools: [
    tool(X, 'Cancel', moves.dropTrail),
    tool(Check, 'Close shape', moves.finishTrail, {
      disabled: points.length < 3,
    }),
  ],
});

const forFeature = (feature, {isList}, moves) => ({
  hint: isList ? feature.name : `${feature.name}: drag it, or tap a figure.`,
  tools: [
    !isList && tool(Ruler, 'Size', moves.sizeFeature),
    !['round', 'strip'].includes(shapeOfFeature(feature)) &&
      tool(
        Rotate,
        'Turn',
        () =>
          moves.editChosen(
            turnFeature,
            feature.id,
            Math.round(feature.turn) + 90,
          ),
        {repeats: true},
      ),
    tool(Copy, 'Copy', () => moves.editChosen(duplicateFeature, feature.id)),
    tool(Sliders, 'Details', () => moves.openSheet('feature', feature.id)),
    tool(Trash, 'Remove', moves.removeChosen, {
      tone: 'error',
    }),
    !isList && add(moves),
    done(moves),
  ],
});

const forCorner = ({chosen: {index}, lengthUnit}, face, moves) => ({
  hint: `Corner ${face.corners[index].letter}: drag it, or measure across from it.`,
  tools: [
    tool(Diagonal, 'Diagonal', () => moves.choose({kind: 'diagonal', index})),
    tool(
      Trash,
      'Remove corner',
      () => moves.editAndDeselect(removeCorner, index, lengthUnit),
      {tone: 'error'},
    ),
    done(moves),
  ],
});

const forDiagonal = ({index}, face, moves) => ({
  hint:
    index === undefined
      ? 'Tap the corner that the diagonal starts from.'
      : `Now tap the corner across from ${face.corners[index].letter}.`,
  tools: [tool(X, 'Cancel', () => moves.choose(null))],
});

const forWall = ({chosen: {makes}}, face, moves) => ({
  hint: `Tap the wall where the ${makes === 'room' ? 'doorway' : FEATURE_KINDS[makes].name.toLowerCase()} goes.`,
  tools: [
    tool(X, 'Cancel', () => moves.choose(null)),
    ...face.edges.map(({index, name}) =>
      tool(BrickWall, name, () => moves.placeOnWall(index), {
        label: `On wall ${name}`,
      }),
    ),
  ],
  scrolls: true,
});

const forStairs = (state, moves) => ({
  hint: totalsText(draftOf(state), state.lengthUnit),
  tools: [
    tool(Steps, 'Steps', () => moves.openSheet('stairs')),
    tool(Edges, 'Edges', () => moves.openSheet('edges')),
  ],
});

const forFace = (state, face, moves) => {
  const {isList} = state;
  const isRough = face.edges.some(edge => edge.state === 'drawn');
  const dragHint = face.floorEdge
    ? 'Seen from inside. Add doors and windows.'
    : 'Add what is in the room, or save the area.';
  return {
    hint: isRough
      ? 'Tap a length to type it, or drag a corner or wall.'
      : totalsText(draftOf(state), state.lengthUnit) || dragHint,
    tools: [
      !isList &&
        tool(
          Ruler,
          face.floorEdge ? 'Height' : 'Lengths',
          moves.typeFirstLength,
        ),
      add(moves),
      !face.floorEdge &&
        face.corners.length > 3 &&
        tool(Diagonal, 'Diagonal', () =>
          isList
            ? moves.openSheet('diagonal')
            : moves.choose({kind: 'diagonal'}),
        ),
      draftOf(state).surface === 'floor'
        ? tool(BrickWall, 'Walls', () => moves.openSheet('walls'))
        : tool(BrickWall, 'Add wall', () => moves.editAndDeselect(addDrawing)),
      tool(Edges, 'Edges', () => moves.openSheet('edges')),
    ],
  };
};

export const toolsFor = (state, face, moves) => {
  const {trail} = draftOf(state);
  const {chosen} = state;
  const feature = featureOn(face, chosen?.featureId);
  if (trail) {
    return forTrail(trail, moves);
  }
  if (feature) {
    return forFeature(feature, state, moves);
  }
  if (chosen?.kind === 'corner') {
    return forCorner(state, face, moves);
  }
  if (chosen?.kind === 'wall') {
    return forWall(state, face, moves);
  }
  if (face.stored.stairs && !chosen) {
    return forStairs(state, moves);
  }
  return chosen?.kind === 'diagonal'
    ? forDiagonal(chosen, face, moves)
    : forFace(state, face, moves);
};
