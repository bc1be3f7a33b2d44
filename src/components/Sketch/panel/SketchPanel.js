// The panel with the keypad, the starting shapes or the tools. It is below the sketch, or
// at the side in a wide window.
import {StyleSheet, View} from 'react-native';
import {
  PinnedText,
  useBottomInset,
  useIsLargeText,
  usePalette,
} from '~components/Common';
import {
  draftOf,
  faceIn,
  featureOn,
  findingOn,
  measureIn,
  overlapOfRooms,
  pictureOn,
} from '~core/geometry/editor';
import {radius, space} from '~theme';
import {LengthEntry} from './LengthEntry';
import {pictureTools} from './pictureTools';
import {Remark} from './Remark';
import {StartTools} from './StartTools';
import {TilingOffers, tilingOffersFor} from './TilingOffers';
import {ToolRow} from './ToolRow';
import {toolsFor} from './tools';
import {undoTool} from './undoTool';

const START_HINT = 'Tap the corners, or start from a shape.';

// The one message to show. In order of priority: a problem with the typed text, a note on
// the last edit, then a finding about the drawing.
const remarkOf = (state, face, moves) => {
  const {entry, typing, note, chosen, isList} = state;
  const {problem, offers = []} = typing[entry?.key] ?? {};
  if (problem) {
    const actions = offers.map(offer => ({
      label: offer.label,
      onPress: () => moves.acceptOffer(entry.key, offer),
    }));
    return {tone: offers.length ? 'warning' : 'error', text: problem, actions};
  }
  if (note) {
    const unlock = {
      label: 'Unlock',
      onPress: () => moves.release(note.heldKeys),
    };
    return {...note, actions: note.heldKeys ? [unlock] : []};
  }
  const {tone, text, key} =
    findingOn(face, state.lengthUnit) ?? overlapOfRooms(draftOf(state)) ?? {};
  const isBusy = entry || chosen || draftOf(state).trail;
  if (!tone || (tone === 'info' && isBusy) || chosen?.kind === 'diagonal') {
    return null;
  }
  const retype = {label: 'Retype', onPress: () => moves.openKeypad(key)};
  return {
    tone,
    text,
    actions: key && !isList && key !== entry?.key ? [retype] : [],
  };
};

const Body = ({state, moves}) => {
  const isLarge = useIsLargeText();
  const draft = draftOf(state);
  const face = faceIn(state);
  const remark = remarkOf(state, face, moves);
  const measure = state.entry && measureIn(state, state.entry.key);
  const feature = featureOn(face, state.chosen?.featureId);
  const offers = tilingOffersFor(draft, face, feature);
  if (measure) {
    // Only a bath's or a tray's are worth the height above the keypad.
    const isOffered =
      !isLarge && offers.some(offer => offer.field === 'tilesBehind');
    return (
      <>
        {remark && <Remark {...remark} />}
        {!remark && isOffered && <TilingOffers {...{offers, moves}} />}
        <LengthEntry state={state} moves={moves} measure={measure} />
      </>
    );
  }
  const isBlank = !face.corners.length && !draft.trail;
  const picture = pictureOn(face);
  if (isBlank && !picture) {
    return (
      <>
        <Remark text={START_HINT} {...remark} />
        <StartTools draft={draft} moves={moves} />
      </>
    );
  }
  const {hint, tools, scrolls} = isBlank
    ? pictureTools(picture, moves)
    : toolsFor(state, face, moves);
  return (
    <>
      {(remark || (!state.isList && offers.length === 0)) && (
        <Remark text={hint} {...remark} />
      )}
      {offers.length > 0 && <TilingOffers {...{offers, moves}} />}
      <ToolRow
        scrolls={scrolls}
        tools={[state.isList && undoTool(state, moves), ...tools]}
      />
    </>
  );
};

export const SketchPanel = ({isAtSide, style, ...props}) => {
  const palette = usePalette();
  const paddingBottom = useBottomInset() + space.sm;
  return (
    <View
      style={[
        styles.panel,
        isAtSide && styles.side,
        style,
        {
          backgroundColor: palette.card,
          boxShadow: palette.floatShadow,
          paddingBottom,
        },
      ]}>
      <PinnedText>
        <Body {...props} />
      </PinnedText>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    paddingTop: space.sm,
    paddingHorizontal: space.xs,
    borderTopLeftRadius: radius.float,
    borderTopRightRadius: radius.float,
  },
  side: {
    margin: space.lg,
    marginBottom: 0,
    borderRadius: radius.float,
  },
});
