// The net area of the drawing in view, and as much of its working as fits beside it.
// A tap shows all of the working.
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {createContext, memo, useContext, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  PinnedText,
  Sheet,
  Tappable,
  ThemedIcon,
  ThemedText,
  TotalRows,
  usePalette,
  useTextScale,
} from '~components/Common';
import {faceOf} from '~core/geometry';
import {sizes, space} from '~theme';
import {headlineOf, summaryOf, workingOf} from './figureRows';

// The room that each figure needs at the usual text size, in points.
const NET_WIDTH = 170;
const FIGURE_WIDTH = 70;

const Caption = memo(({label}) => (
  <ThemedText variant="tiny" tone="muted" numberOfLines={1}>
    {label}
  </ThemedText>
));

const Figure = memo(({label, value, variant = 'label', style}) => (
  <View style={style}>
    <Caption label={label} />
    <ThemedText variant={variant} numberOfLines={1} style={styles.digits}>
      {value}
    </ThemedText>
  </View>
));

// The figures reach the strip by context, so that a drag redraws only them.
const FiguresContext = createContext(null);

const Figures = ({count}) => {
  const {area, face, lengthUnit} = useContext(FiguresContext);
  return (
    <>
      <Figure variant="figure" style={styles.net} {...headlineOf(area, face)} />
      {summaryOf(area, face, lengthUnit)
        .slice(0, count)
        .map(({key, label, value}) => (
          <Figure key={key} style={styles.part} {...{label, value}} />
        ))}
    </>
  );
};

const WorkingSheet = ({onClose}) => {
  const {area, face, lengthUnit} = useContext(FiguresContext);
  return (
    <Sheet title="How the area is made up" onClose={onClose}>
      {workingOf(area, face, lengthUnit).map((rows, at) => (
        <TotalRows key={at} rows={rows} />
      ))}
    </Sheet>
  );
};

const Strip = memo(({width, hasWorking}) => {
  const borderColor = usePalette().border;
  const [isOpen, setOpen] = useState(false);
  const count = Math.floor((width / useTextScale() - NET_WIDTH) / FIGURE_WIDTH);
  const Frame = hasWorking ? Tappable : View;
  return (
    <>
      <PinnedText>
        <Frame
          {...(hasWorking && {onPress: () => setOpen(true)})}
          style={[styles.strip, {borderColor}]}>
          <Figures count={Math.max(count, 0)} />
          {hasWorking && (
            <ThemedIcon
              icon={ChevronDown}
              tone="muted"
              size={sizes.smallIcon}
            />
          )}
        </Frame>
      </PinnedText>
      {isOpen && <WorkingSheet onClose={() => setOpen(false)} />}
    </>
  );
});

export const LiveFigures = memo(({area, lengthUnit, width}) => {
  const face = faceOf(area, area.faceId);
  return (
    <FiguresContext value={{area, lengthUnit, face}}>
      <Strip width={width} hasWorking={!face.fault} />
    </FiguresContext>
  );
});

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
  },
  net: {flexGrow: 1, flexShrink: 1, minWidth: 0},
  part: {maxWidth: 96, alignItems: 'flex-end'},
  digits: {fontVariant: ['tabular-nums']},
});
