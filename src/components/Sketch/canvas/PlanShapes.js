// The floor or wall of a laid-out plan, and what stands on it.
import {memo} from 'react';
import {Path} from 'react-native-svg';
import {usePalette} from '~components/Common';

const ZONE_LOOK = {fill: 'warningTint', stroke: 'warning'};
const LOOKS = {
  niche: {fill: 'successTint', stroke: 'success'},
  cutout: {fill: 'card', stroke: 'outline'},
  marker: {stroke: 'outline', dashes: '4 3'},
};

/** A path in the palette's colours. It draws again only when its data changes. */
export const Ink = memo(
  ({d, fill, stroke, width = 1.5, dashes, fillOpacity, testID}) => {
    const palette = usePalette();
    return d ? (
      <Path
        testID={testID}
        d={d}
        fill={fill ? palette[fill] : 'none'}
        fillOpacity={fillOpacity}
        stroke={stroke ? palette[stroke] : 'none'}
        strokeWidth={width}
        strokeDasharray={dashes}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    ) : null;
  },
);

const pathOf = ({features}, role) =>
  features.map(feature => (feature.role === role ? feature.path : '')).join('');

/** The editor draws the outline's edges itself, each by its state. */
export const PlanShapes = ({plan, lineWidth, isEdited, fillOpacity}) => (
  <>
    <Ink
      d={plan.rooms}
      fill="infoTint"
      stroke="outline"
      width={lineWidth ?? 2}
    />
    <Ink
      d={plan.outline}
      fill={plan.isTiled ? 'infoTint' : 'neutralTint'}
      fillOpacity={fillOpacity}
      testID={isEdited ? 'sketch-outline' : undefined}
    />
    <Ink d={plan.steps} stroke="outline" width={1} />
    {/* One by one, so that a later zone covers an earlier one's lines. */}
    {plan.features.map(
      ({id, role, path}) =>
        role === 'zone' && (
          <Ink key={id} d={path} width={lineWidth} {...ZONE_LOOK} />
        ),
    )}
    {/* On a wall, a door or a window breaks the top of the tiling. */}
    {plan.isRaised && (
      <Ink d={plan.border} stroke="text" width={lineWidth ?? 2.5} />
    )}
    {Object.entries(LOOKS).map(([role, look]) => (
      <Ink key={role} d={pathOf(plan, role)} width={lineWidth} {...look} />
    ))}
    {!isEdited && !plan.isRaised && (
      <Ink d={plan.border} stroke="text" width={lineWidth ?? 2.5} />
    )}
  </>
);
