// The net area of the drawing in view, beside the figures that make it up.
import {createContext, memo, useContext} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  PinnedText,
  useIsLargeText,
  usePalette,
  Words,
} from '~components/Common';
import {
  faceOf,
  facesOf,
  formatArea,
  formatLength,
  formatQuantity,
  roundArea,
} from '~core';
import {adjustmentsOn, netM2Of} from '~core/geometry/editor';
import {space} from '~theme';
import {netAreaText} from './wording';

const inM2 = areaM2 => formatQuantity(roundArea(areaM2), 'm2');

const Caption = memo(({label}) => (
  <Words variant="tiny" tone="muted" numberOfLines={1}>
    {label}
  </Words>
));

const Figure = memo(({label, value, variant = 'label'}) => (
  <View accessible style={!useIsLargeText() && styles.figure}>
    <Caption label={label} />
    <Words variant={variant} numberOfLines={1} style={styles.digits}>
      {value}
    </Words>
  </View>
));

const partsOf = (area, face, lengthUnit) => {
  const walls =
    face.surface === 'wall'
      ? facesOf(area).filter(each => each.surface === 'wall')
      : [];
  return [
    ...(walls.length > 1
      ? [['walls', 'All walls', formatArea(netM2Of(walls))]]
      : []),
    ['gross', 'Gross', inM2(face.grossM2)],
    ...adjustmentsOn(face).map(({id, name, areaM2, sign}) => [
      id,
      name,
      `${sign < 0 ? '−' : '+'}${inM2(areaM2)}`,
    ]),
    ...face.zoneShares.map(({id, name, areaM2}) => [id, name, inM2(areaM2)]),
    [
      'perimeter',
      'Perimeter',
      formatLength(Number(face.perimeterM.toFixed(2)), lengthUnit),
    ],
  ];
};

// The figures are passed by context, so that a drag re-renders them but not the ScrollView.
const FiguresContext = createContext(null);

const Net = () => {
  const {area, face} = useContext(FiguresContext);
  const isAlone = area.sketch.faces.length + area.sketch.walls.length === 1;
  const name = isAlone ? 'Net area' : face.name;
  const isRough = face.edges.some(edge => edge.state === 'drawn');
  return (
    <Figure
      variant="figure"
      label={isRough ? `${name}, as drawn` : name}
      value={netAreaText(face)}
    />
  );
};

const Parts = () => {
  const {area, face, lengthUnit} = useContext(FiguresContext);
  return face.fault
    ? null
    : partsOf(area, face, lengthUnit).map(([key, label, value]) => (
        <Figure key={key} label={label} value={value} />
      ));
};

const Strip = memo(() => {
  const borderColor = usePalette().border;
  // With large text the net area fills the width, so it scrolls with the other figures.
  const isLarge = useIsLargeText();
  return (
    <View style={[styles.strip, isLarge && styles.tight, {borderColor}]}>
      {!isLarge && <Net />}
      <ScrollView
        horizontal
        tabIndex={0}
        role="group"
        aria-label="How the area is made up"
        showsHorizontalScrollIndicator={false}
        style={[styles.scroller, !isLarge && styles.ruled, {borderColor}]}
        contentContainerStyle={styles.parts}>
        {isLarge && <Net />}
        <Parts />
      </ScrollView>
    </View>
  );
});

export const LiveFigures = memo(({area, lengthUnit}) => (
  <FiguresContext value={{area, lengthUnit, face: faceOf(area, area.faceId)}}>
    <PinnedText>
      <Strip />
    </PinnedText>
  </FiguresContext>
));

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
  },
  tight: {paddingLeft: space.xs, paddingVertical: 0},
  scroller: {flex: 1},
  ruled: {borderLeftWidth: 1},
  parts: {alignItems: 'center', gap: space.lg, paddingHorizontal: space.md},
  figure: {maxWidth: 190},
  digits: {fontVariant: ['tabular-nums']},
});
