// The Area Sketch screen: keeps every step on the device, and saves the area.
import {useNavigation} from '@react-navigation/native';
import {useEffect, useMemo, useRef, useState} from 'react';
import {useConfirm} from '~components/Common';

import {
  applyAllTyping,
  draftOf,
  hasInvalidTyping,
  pendingTypingOf,
  sketchFaultOf,
} from '~core/geometry/editor';
import {useEdits} from '~hooks/records/useEdits';
import {useJobRecords} from '~hooks/records/useRecordIndex';
import {newId} from '~utils/newId';
import {dismissToast, notify} from '~utils/notify';
import {
  areasText,
  changedFields,
  differs,
  freeName,
  isDrawn,
  resumed,
  saveWarningFor,
} from './areaDraft';
import {usePlanPictures} from './usePlanPictures';
import {useSketchEditor} from './useSketchEditor';
import {useUnsavedSketch} from './useUnsavedSketch';

export const useAreaSketch = (jobId, areaId) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {commit} = useEdits();
  const {job, areas = []} = useJobRecords(jobId) ?? {};
  const [unsaved, keep] = useUnsavedSketch(jobId, areaId);
  const [opened] = useState(() => {
    const area = areas.find(each => each.id === areaId);
    return {
      ...resumed(area, unsaved),
      recordId: areaId ?? newId(),
      isMissing: Boolean(areaId) && !area,
    };
  });
  const {state, moves} = useSketchEditor(opened.draft, unsaved?.typing);
  const pictures = usePlanPictures(jobId, areaId);
  const draft = draftOf(state);
  const name = draft.name || freeName(areas, draft.surface);
  const hasChanges = areaId
    ? differs(draft, opened.start.from)
    : isDrawn(draft);

  // A toast from the previous screen would cover the keypad.
  useEffect(dismissToast, []);

  const isOver = useRef(false);
  const typing = useMemo(() => pendingTypingOf(state), [state]);
  useEffect(() => {
    if (!isOver.current) {
      const work = {...opened.start, draft, typing};
      keep(hasChanges || typing ? work : undefined, {isQuiet: Boolean(typing)});
    }
  }, [draft, typing, hasChanges, keep, opened]);

  const leave = savedSketch => {
    const {past, future} = state.history;
    const drafts = [opened.start.from, ...past, draft, ...future];
    pictures.deleteUnused(
      drafts.map(each => each.sketch),
      savedSketch,
    );
    isOver.current = true;
    keep(undefined);
    navigation.goBack();
  };

  const save = async () => {
    const settled = applyAllTyping(state);
    const final = draftOf(settled);
    moves.applyAllTyping();
    if (hasInvalidTyping(settled)) {
      return;
    }
    if (final.trail?.points.length) {
      moves.showNote('warning', 'Not saved yet. Close the shape first.');
      return;
    }
    const fault = sketchFaultOf(final);
    if (fault) {
      moves.showFace(fault.faceId);
      moves.showNote('error', `Not saved yet. ${fault.problem}`);
      return;
    }
    const doubt = saveWarningFor(final, state.lengthUnit);
    if (doubt && !(await confirm({...doubt, confirmLabel: 'Save anyway'}))) {
      return;
    }
    const {from, base} = opened.start;
    const fields = {jobId, ...changedFields({...final, name}, from)};
    const {recordId} = opened;
    if (await commit([{type: 'area', recordId, fields, base}])) {
      notify(`${name} saved: ${areasText(final)}`, {
        tone: 'success',
      });
      leave(final.sketch);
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
      leave(areas.find(area => area.id === areaId)?.sketch);
    }
  };

  return {
    job,
    isMissing: !job || opened.isMissing,
    name,
    state,
    moves,
    save,
    storePicture: pictures.store,
    discard: hasChanges ? discard : null,
  };
};
