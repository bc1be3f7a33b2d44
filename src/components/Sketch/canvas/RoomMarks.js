// Doors and windows on a floor plan, and the lengths that are measured on a drawing.
import {distance, linesPath} from '~core/geometry/editor';
import {dotsPath} from './paths';
import {Ink} from './PlanShapes';

export const OpeningMarks = ({plan}) => (
  <>
    <Ink d={plan.doors} fill="card" stroke="outline" width={1.25} />
    <Ink d={plan.windows} fill="card" stroke="info" width={1.25} />
  </>
);

// Seen from above, an upright run is a dot.
const isUpright = ({from, to}) => distance(from, to) < 0.002;

/** `runLines` is what `runLinesOn` gives. */
export const RunMarks = ({view, runLines, stroke, width, dashes}) => {
  const lines = runLines.flatMap(each => each.lines);
  const dots = lines.filter(isUpright).map(line => line.from);
  return (
    <>
      <Ink
        d={linesPath(
          view,
          lines.filter(line => !isUpright(line)),
        )}
        {...{stroke, width, dashes}}
      />
      <Ink
        d={dotsPath(view, dots, Math.ceil(width + 1))}
        fill={dashes ? 'card' : stroke}
        stroke={dashes ? stroke : 'card'}
      />
    </>
  );
};
