// The tools and the hint for the current selection.
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Diagonal from 'lucide-react-native/icons/move-diagonal';
import Rotate from 'lucide-react-native/icons/rotate-cw';
import Zones from 'lucide-react-native/icons/rows-3';
import Ruler from 'lucide-react-native/icons/ruler';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import Subtract from 'lucide-react-native/icons/square-minus';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import {
  addDrawing,
  draftOf,
  duplicateFeature,
  featureOn,
  removeCorner,
  removeFeature,
  shapeOfFeature,
  turnFeature,
} from '~core/geometry/editor';

const tool = (icon, text, onPress, more) => ({icon, text, onPress, ...more});

const done = moves => tool(Check, 'Done', () => moves.choose(null));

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
          moves.adjust(turnFeature, feature.id, Math.round(feature.turn) + 90),
        {repeats: true},
      ),
    tool(Copy, 'Copy', () => moves.adjust(duplicateFeature, feature.id)),
    tool(Sliders, 'Details', () => moves.openSheet('feature', feature.id)),
    tool(Trash, 'Remove', () => moves.rework(removeFeature, feature.id), {
      tone: 'error',
    }),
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
      () => moves.rework(removeCorner, index, lengthUnit),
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

const forFace = (state, face, moves) => {
  const {isList} = state;
  const isRough = face.edges.some(edge => edge.state === 'drawn');
  const dragHint = face.floorEdge
    ? 'Seen from inside. Subtract doors and windows.'
    : 'Subtract what is not tiled, or save the area.';
  return {
    hint: isRough
      ? 'Tap a length to type it, or drag a corner or wall.'
      : dragHint,
    tools: [
      !isList &&
        tool(Ruler, face.floorEdge ? 'Height' : 'Lengths', moves.walkRound),
      tool(Subtract, 'Subtract', () => moves.openSheet('subtract')),
      !face.floorEdge &&
        face.corners.length > 3 &&
        tool(Diagonal, 'Diagonal', () =>
          isList
            ? moves.openSheet('diagonal')
            : moves.choose({kind: 'diagonal'}),
        ),
      draftOf(state).surface === 'floor'
        ? tool(BrickWall, 'Walls', () => moves.openSheet('walls'))
        : tool(BrickWall, 'Add wall', () => moves.rework(addDrawing)),
      tool(Zones, 'Zone', () => moves.openSheet('zone')),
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
  return chosen?.kind === 'diagonal'
    ? forDiagonal(chosen, face, moves)
    : forFace(state, face, moves);
};
