// The room's lengths, a kind at a time: drawn, totalled, and each switched by a tap.
import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg from 'react-native-svg';
import {
  ActionButton,
  FilterChips,
  ListRow,
  Sheet,
  SwitchRow,
  ThemedText,
} from '~components/Common';
import {formatLength, layOutPlan} from '~core/geometry';
import {
  draftOf,
  FINGER,
  lengthOn,
  RUN_KINDS,
  runAt,
  runLinesOn,
  runsOf,
  sketchOptionsOf,
  switchRuns,
  toGround,
} from '~core/geometry/editor';
import {sizes, space} from '~theme';
import {PlanLabels} from '../canvas/PlanLabels';
import {PlanShapes} from '../canvas/PlanShapes';
import {OpeningMarks, RunMarks} from '../canvas/RoomMarks';
import {TapLayer} from '../canvas/TapLayer';
import {runLengthText} from '../wording';

const HEIGHT = 230;

const NONE_FOUND =
  'Nothing to measure yet. Trim, silicone, skirting and thresholds are found from the walls, doors and fittings.';

const RunsDrawing = ({area, face, runs, onSwitch}) => {
  const width =
    Math.min(useWindowDimensions().width, sizes.column) - 2 * space.lg;
  const plan = layOutPlan(area, {
    width,
    height: HEIGHT,
    fontSize: 10,
    faceId: face.id,
  });
  const {view} = plan;
  const runLines = runLinesOn(area, face, runs);
  const labels = plan.labels.filter(({kind}) => kind === 'corner');
  const switchAt = point => {
    const run = runAt(runLines, toGround(view, point), FINGER / view.scale);
    return run && onSwitch(run.id, !run.isOn);
  };
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width={width} height={HEIGHT}>
        <PlanShapes plan={plan} lineWidth={1} />
        <OpeningMarks plan={plan} />
        <RunMarks
          view={view}
          runLines={runLines.filter(({run}) => !run.isOn)}
          stroke="outline"
          width={3}
          dashes="2 7"
        />
        <RunMarks
          view={view}
          runLines={runLines.filter(({run}) => run.isOn)}
          stroke="mark"
          width={4}
        />
        <PlanLabels plan={{...plan, labels}} faultKeys={[]} />
      </Svg>
      <TapLayer testID="edges-drawing" onTap={switchAt} />
    </View>
  );
};

export const EdgesSheet = ({subject, face, state, moves}) => {
  const draft = draftOf(state);
  const {lengthUnit} = state;
  const all = runsOf(draft);
  const kinds = Object.keys(RUN_KINDS).filter(each =>
    all.some(run => run.kind === each),
  );
  const [kind, setKind] = useState(subject ?? kinds[0]);
  const runs = all.filter(run => run.kind === kind);
  const {count, skirtingHeightM} = sketchOptionsOf(draft.sketch);
  const isAnyOn = runs.some(run => run.isOn);
  const onSwitch = (key, isOn) =>
    moves.editChosen(sketch => switchRuns(sketch, key, isOn));
  return (
    <Sheet
      title="Edges"
      subtitle={
        count > 1
          ? `For each of the ${count} rooms.`
          : 'Tap a line to turn it on or off.'
      }
      onClose={moves.closeSheet}
      footer={<ActionButton label="Done" onPress={moves.closeSheet} />}>
      <FilterChips
        wrap
        label="Kind of edge"
        value={kind}
        onChange={setKind}
        options={kinds.map(each => ({
          value: each,
          label: RUN_KINDS[each].name,
          count: runLengthText(lengthOn(all, each), lengthUnit),
        }))}
      />
      <RunsDrawing area={draft} {...{face, runs, onSwitch}} />
      {runs.length === 0 && <ThemedText tone="muted">{NONE_FOUND}</ThemedText>}
      <View>
        {kind === 'skirting' && runs.length > 0 && (
          <SwitchRow
            label="Tile the skirting"
            hint="It is cut from the floor tile."
            value={isAnyOn}
            onChange={isOn => onSwitch(kind, isOn)}
          />
        )}
        {kind === 'skirting' && isAnyOn && (
          <View style={styles.flush}>
            <ListRow
              title="Skirting height"
              value={formatLength(skirtingHeightM, 'mm')}
              onPress={() => moves.openSheet('skirting')}
            />
          </View>
        )}
        {runs.map(({id, name, lengthM, isOn}) => (
          <SwitchRow
            key={id}
            label={name}
            hint={runLengthText(lengthM, lengthUnit)}
            value={isOn}
            onChange={turnedOn => onSwitch(id, turnedOn)}
          />
        ))}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  drawing: {alignSelf: 'center'},
  flush: {marginHorizontal: -space.lg},
});
