// What the editor draws over a plan: edges styled by their state, drag handles, and
// highlights for whatever is selected, being typed or wrong.
import {
  edgesPath,
  featureOn,
  linesPath,
  pathThrough,
} from '~core/geometry/editor';
import {dotsPath} from './paths';
import {Ink} from './PlanShapes';

const isRough = edge => edge.state === 'drawn';

const focusPath = (plan, face, focus) => {
  const [kind, id] = focus.key.split(':');
  if (kind === 'edge' || kind === 'rise') {
    return edgesPath(
      plan.view,
      face.edges.filter(edge => edge.id === Number(id)),
    );
  }
  const shown = plan.dimensions.filter(({key}) => key === focus.key);
  return (
    linesPath(plan.view, shown) +
    (focus.line ? pathThrough(plan.view, focus.line) : '')
  );
};

export const PlanMarks = ({
  plan,
  face,
  chosen,
  focus,
  faulty,
  isFault,
  isDragged,
}) => {
  const {view} = plan;
  const feature = featureOn(face, chosen?.featureId);
  const corner = face.corners[chosen?.index];
  const edges = isDragged || face.floorEdge ? [] : face.edges;
  const handles = face.floorEdge || isDragged ? [] : face.corners;
  const isPicking = chosen?.kind === 'diagonal';
  return (
    <>
      <Ink
        d={edgesPath(view, edges.filter(isRough))}
        stroke="outline"
        width={2.5}
        dashes="7 6"
      />
      <Ink
        d={edgesPath(
          view,
          edges.filter(edge => !isRough(edge)),
        )}
        stroke="text"
        width={3}
      />
      {chosen?.kind === 'wall' && (
        <Ink d={edgesPath(view, edges)} stroke="mark" width={6} />
      )}
      <Ink d={plan.spans} stroke="info" width={1.25} dashes="4 4" />
      <Ink d={plan.leaders} stroke="outline" width={1} />
      {feature && (
        <Ink
          d={pathThrough(view, feature.points, true)}
          stroke="info"
          width={2.5}
        />
      )}
      <Ink
        d={edgesPath(view, faulty)}
        stroke={isFault ? 'error' : 'warning'}
        width={5}
      />
      {focus && (
        <Ink d={focusPath(plan, face, focus)} stroke="mark" width={5} />
      )}
      <Ink
        d={dotsPath(view, handles, isPicking ? 9 : 5)}
        fill="card"
        stroke={isPicking ? 'mark' : 'text'}
        width={2}
      />
      {feature?.edges && (
        <Ink
          d={dotsPath(view, feature.points, 5)}
          fill="card"
          stroke="info"
          width={2}
        />
      )}
      {corner && (
        <Ink
          d={dotsPath(view, [corner], 9)}
          fill="accent"
          stroke="text"
          width={2}
        />
      )}
    </>
  );
};

/**
 * A shape that is being tapped out. Its first corner is circled once the shape can be
 * closed.
 */
export const TrailMarks = ({view, points, aim, isMagnified}) => (
  <>
    {points.length >= 3 && (
      <Ink
        d={dotsPath(view, points.slice(0, 1), 16)}
        fill="warningTint"
        stroke="mark"
        width={2}
      />
    )}
    <Ink
      d={pathThrough(view, aim ? [...points, aim] : points)}
      stroke="text"
      width={3}
    />
    <Ink
      d={dotsPath(view, points.slice(0, -1), 5)}
      fill="card"
      stroke="text"
      width={2}
    />
    <Ink
      d={dotsPath(
        view,
        [...points.slice(-1), ...(aim && !isMagnified ? [aim] : [])],
        7,
      )}
      fill="accent"
      stroke="text"
      width={2}
    />
  </>
);
