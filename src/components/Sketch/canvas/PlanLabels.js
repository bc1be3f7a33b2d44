// A plan's lengths and names. A typed length is solid, and a drawn one is faint.
import {memo} from 'react';
import {G, Rect, Text} from 'react-native-svg';
import {usePalette} from '~components/Common';
import {faces} from '~theme';

const LOOKS = {
  typed: {fill: 'selected', edge: 'selected', ink: 'onSelected'},
  workedOut: {fill: 'card', edge: 'text', ink: 'text'},
  traced: {fill: 'card', edge: 'text', ink: 'text', dashes: '3 2'},
  drawn: {fill: 'card', edge: 'outline', ink: 'muted', dashes: '3 2'},
  // The selected cut-out's lengths are blue, like its outline.
  ownTyped: {fill: 'info', edge: 'info', ink: 'card'},
  ownLoose: {fill: 'card', edge: 'info', ink: 'info', dashes: '3 2'},
  wallName: {fill: 'card', edge: 'outline', ink: 'text'},
  focus: {fill: 'accent', edge: 'accent', ink: 'onAccent'},
  fault: {fill: 'errorTint', edge: 'error', ink: 'error'},
};

const Letters = ({ink, size, y = 0, family = faces.medium, children}) => (
  <Text
    y={y + size * 0.36}
    textAnchor="middle"
    fontFamily={family}
    fontSize={size}
    fill={usePalette()[ink]}>
    {children}
  </Text>
);

// Drawn at the origin and positioned by a transform, so that moving it does not re-render it.
const Wording = memo(({kind, look, text, detail, width, height, size}) => {
  const palette = usePalette();
  if (kind === 'corner') {
    return (
      <Letters ink="muted" size={size} family={faces.semiBold}>
        {text}
      </Letters>
    );
  }
  if (kind === 'name') {
    return (
      <>
        <Letters ink="text" size={size * 0.9} y={detail ? -size * 0.52 : 0}>
          {text}
        </Letters>
        {detail ? (
          <Letters ink="muted" size={size * 0.8} y={size * 0.58}>
            {detail}
          </Letters>
        ) : null}
      </>
    );
  }
  const {fill, edge, ink, dashes} = LOOKS[look];
  return (
    <>
      <Rect
        x={-width / 2}
        y={-height / 2}
        width={width}
        height={height}
        rx={height / 2}
        fill={palette[fill]}
        stroke={palette[edge]}
        strokeDasharray={dashes}
      />
      <Letters ink={ink} size={size}>
        {text}
      </Letters>
    </>
  );
});

const Label = memo(({name, x, y, ...wording}) => (
  <G testID={`label-${name}`} transform={`translate(${x} ${y})`}>
    <Wording {...wording} />
  </G>
));

const lookOf = (kind, state) => {
  if (kind === 'wall') {
    return 'wallName';
  }
  if (kind !== 'size' && kind !== 'gap') {
    return state;
  }
  return state === 'typed' ? 'ownTyped' : 'ownLoose';
};

export const PlanLabels = ({plan, focusKey, faultKeys}) =>
  plan.labels.map(({key, kind, state, text, detail, x, y, width, height}) => {
    const resting = faultKeys.includes(key) ? 'fault' : lookOf(kind, state);
    return (
      <Label
        key={key}
        name={key}
        look={key === focusKey ? 'focus' : resting}
        size={plan.fontSize}
        {...{kind, text, detail, x, y, width, height}}
      />
    );
  });
