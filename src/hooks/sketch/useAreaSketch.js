// The Area Sketch screen: keeps every step on the device, and saves the area.
import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useConfirm} from '~components/Common';
import {areaM2Of, formatArea} from '~core';
import {
  areaFieldsOf,
  blankSketch,
  sketchFaultOf,
  sketchOf,
  unmeasuredOf,
} from '~core/geometry/editor';
import {useJobFile} from '~hooks/useBooks';
import {useEdits} from '~hooks/useEdits';
import {newId} from '~utils/newId';
import {dismissToast, notify} from '~utils/notify';
import {draftOf} from './editorState';
import {isStuck, takeAllTyping} from './typingMoves';
import {useSketchEditor} from './useSketchEditor';
import {useUnsavedSketch} from './useUnsavedSketch';

const NAMES_LISTED = 8;

const draftFrom = area => ({
  name: area?.name ?? '',
  room: area?.room ?? '',
  surface: area?.surface ?? 'floor',
  sketch: area ? sketchOf(area) : blankSketch(),
  faceId: 'main',
  trail: null,
});

const differs = (draft, saved) =>
  ['name', 'room', 'surface', 'sketch', 'trail'].some(
    field => draft[field] !== saved[field],
  );

const isDrawn = ({sketch, trail}) =>
  sketch.faces[0].corners.length > 0 ||
  sketch.faces.length > 1 ||
  trail?.points.length > 0;

const freeName = (areas, surface) => {
  const nameAt = count => `${surface === 'wall' ? 'Wall' : 'Room'} ${count}`;
  let count = 1;
  while (areas.some(area => area.name === nameAt(count))) {
    count += 1;
  }
  return nameAt(count);
};

const roughWarning = names => ({
  title:
    names.length > 1
      ? `${names.length} lengths are only drawn`
      : '1 length is only drawn',
  message: `Not typed yet: ${names.slice(0, NAMES_LISTED).join(', ')}${names.length > NAMES_LISTED ? ' and more' : ''}. The area is a guess until they are.`,
  confirmLabel: 'Save anyway',
});

export const useAreaSketch = (jobId, areaId) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {commit} = useEdits();
  const {job, areas = []} = useJobFile(jobId) ?? {};
  const [unsaved, keep] = useUnsavedSketch(jobId, areaId);
  const [opened] = useState(() => {
    const area = areas.find(each => each.id === areaId);
    const saved = draftFrom(area);
    const start = unsaved ?? {draft: saved, base: area?.version ?? null};
    return {
      ...start,
      saved,
      recordId: areaId ?? newId(),
      isMissing: Boolean(areaId) && !area,
    };
  });
  const {state, moves} = useSketchEditor(opened.draft);
  const draft = draftOf(state);
  const name = draft.name || freeName(areas, draft.surface);
  const hasChanges = areaId ? differs(draft, opened.saved) : isDrawn(draft);

  // A swipe across the canvas must drag a wall, and not leave the screen.
  useEffect(() => navigation.setOptions({gestureEnabled: false}), [navigation]);

  // A toast from the last screen would stand over the keypad.
  useEffect(dismissToast, []);

  const isOver = useRef(false);
  useEffect(() => {
    if (!isOver.current) {
      keep(hasChanges ? {draft, base: opened.base} : undefined);
    }
  }, [draft, hasChanges, keep, opened]);

  const leave = () => {
    isOver.current = true;
    keep(undefined);
    navigation.goBack();
  };

  const save = async () => {
    const settled = takeAllTyping(state);
    const final = draftOf(settled);
    moves.takeAllTyping();
    if (isStuck(settled)) {
      return;
    }
    if (final.trail?.points.length) {
      moves.say('warning', 'Not saved yet. Close the shape first.');
      return;
    }
    const fault = sketchFaultOf(final);
    if (fault) {
      moves.showFace(fault.faceId);
      moves.say('error', `Not saved yet. ${fault.problem}`);
      return;
    }
    const rough = unmeasuredOf(final);
    if (rough.length && !(await confirm(roughWarning(rough)))) {
      return;
    }
    const fields = {jobId, name, room: final.room, ...areaFieldsOf(final)};
    const {recordId, base} = opened;
    if (await commit([{type: 'area', recordId, fields, base}])) {
      notify(`${name} saved: ${formatArea(areaM2Of(final))}`, {
        tone: 'success',
      });
      leave();
    }
  };

  const discard = async () => {
    const isSure = await confirm({
      title: areaId ? 'Discard these changes?' : 'Discard this sketch?',
      message: areaId
        ? 'The area stays as it was last saved.'
        : 'It has not been saved to the job.',
      confirmLabel: 'Discard',
      danger: true,
    });
    if (isSure) {
      leave();
    }
  };

  return {
    job,
    isMissing: !job || opened.isMissing,
    name,
    state,
    moves,
    save,
    discard: hasChanges ? discard : null,
  };
};
