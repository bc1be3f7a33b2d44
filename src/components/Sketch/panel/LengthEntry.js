// The length that is being typed, above its keypad.
import Eraser from 'lucide-react-native/icons/eraser';
import Spline from 'lucide-react-native/icons/spline';
import {StyleSheet, TextInput, View} from 'react-native';
import {
  IconButton,
  Row,
  ThemedText,
  useIsLargeText,
  usePalette,
} from '~components/Common';
import {formatLength, parseLength} from '~core/geometry';
import {keypadOrderOf} from '~core/geometry/editor';
import {followingTextSize} from '~native/textSize';
import {radius, sizes, space, textStyles} from '~theme';
import {placeholderOf} from '../wording';
import {Keypad} from './Keypad';
import {Tool} from './ToolRow';
import {undoTool} from './undoTool';

const STATE_WORDS = {workedOut: 'worked out', traced: 'traced'};

const captionOf = (measure, text, lengthUnit, keys) => {
  const {value} = parseLength(text, lengthUnit, measure.range);
  if (value !== undefined) {
    return `= ${formatLength(value, lengthUnit)}`;
  }
  const place =
    keys.length > 1 && `${keys.indexOf(measure.key) + 1} of ${keys.length}`;
  return STATE_WORDS[measure.state] || measure.hint || place || '';
};

// With large text the tool shows only its icon, to leave room for the input.
const SideTool = ({text, ...tool}) =>
  useIsLargeText() ? (
    <IconButton label={text} {...tool} />
  ) : (
    <Tool text={text} {...tool} />
  );

export const LengthEntry = ({state, moves, measure}) => {
  const palette = usePalette();
  const {key, label} = measure;
  const {text = '', problem} = state.typing[key] ?? {};
  const keys = keypadOrderOf(state);
  const [kind, edgeId] = key.split(':');
  return (
    <View style={styles.entry}>
      <Row gap="xs" style={styles.line}>
        <View
          style={[
            styles.box,
            {borderColor: problem ? palette.error : palette.mark},
          ]}>
          <ThemedText
            variant="tiny"
            tone="muted"
            numberOfLines={1}
            aria-live="polite">
            <ThemedText variant="tiny">{label}</ThemedText>
            {`  ${captionOf(measure, text, state.lengthUnit, keys)}`}
          </ThemedText>
          {/* A real input, so that a keyboard and pasting work too. */}
          <TextInput
            autoFocus
            aria-label={label}
            aria-invalid={Boolean(problem)}
            inputMode="none"
            showSoftInputOnFocus={false}
            autoCorrect={false}
            autoCapitalize="none"
            blurOnSubmit={false}
            value={text}
            placeholder={`${placeholderOf(measure, state.lengthUnit)} ${state.lengthUnit}`}
            placeholderTextColor={palette.muted}
            onChangeText={typed => moves.typeText(key, typed)}
            onSubmitEditing={() => moves.typeNextLength()}
            style={[styles.input, {color: palette.text}]}
          />
        </View>
        <SideTool {...undoTool(state, moves)} />
        {measure.canClear && (
          <SideTool
            icon={Eraser}
            text="Clear"
            onPress={() => moves.setMeasure(key, null)}
          />
        )}
        {kind === 'edge' && (
          <SideTool
            icon={Spline}
            text="Reshape"
            onPress={() => moves.openSheet('reshape', Number(edgeId))}
          />
        )}
      </Row>
      <Keypad moves={moves} isLast={key === keys[keys.length - 1]} />
    </View>
  );
};

const styles = StyleSheet.create({
  entry: {gap: space.xs},
  line: {paddingHorizontal: space.xs},
  box: {
    flex: 1,
    minHeight: sizes.input,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 2,
    borderRadius: radius.control,
  },
  input: {
    fontFamily: textStyles.title.fontFamily,
    fontSize: textStyles.title.fontSize,
    ...followingTextSize({fontSize: textStyles.title.fontSize}),
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
