// A draft's lines as they stand today, and everything that the tiler does to them.
import {useMemo} from 'react';
import {
  asMeasured,
  duplicatedLine,
  followLines,
  lineEdits,
  listedPriceOf,
  listingEdit,
  movedLine,
  movedRoom,
  needsBehind,
  partPricedZonesOf,
  removedLines,
  savedLine,
  unpricedZonesOf,
  untiedLine,
  waivedMinimum,
} from '~core';
import {countOf} from '~utils/countOf';
import {newId} from '~utils/newId';
import {notify} from '~utils/notify';
import {useJobFile} from './useBooks';
import {useEdits} from './useEdits';
import {useProducts} from './useProducts';
import {useSteadyLines} from './useSteadyLines';

export const useDraftLines = (type, draft) => {
  const {id, jobId} = draft;
  const stored = useSteadyLines(draft.lines);
  const {areas, takeOffs} = useJobFile(jobId);
  const products = useProducts();
  const {change, commit} = useEdits();

  // Typing elsewhere in the draft leaves these inputs alone, so no line is drawn again.
  return useMemo(() => {
    const file = {areas, takeOffs};
    const listed = new Map(products.map(product => [product.id, product]));
    const entries = followLines(file, stored).map(entry => ({
      ...entry,
      listed: listedPriceOf(entry.line, listed.get(entry.line.sourceId)),
    }));
    const lines = entries.map(entry => entry.line);
    const remeasured = entries.filter(entry => entry.wasQty !== null);
    const adrift = entries
      .filter(entry => entry.isAdrift)
      .map(entry => entry.line);
    const patch = (...patches) => commit(lineEdits(type, id, patches));
    const undoable = async (said, {patches, undo}) => {
      if (await patch(...patches)) {
        notify(said, {action: {label: 'Undo', onPress: () => patch(...undo)}});
      }
    };

    const save = (opened, {keep, ...values}) => {
      const entry = opened ?? {line: {id: newId()}, isNew: true};
      const listing = keep && listingEdit({...entry.line, ...values}, newId());
      const patches = savedLine(lines, entry, values, listing?.recordId);
      return commit([
        ...(listing ? [listing] : []),
        ...lineEdits(type, id, patches),
      ]);
    };

    return {
      entries,
      lines,
      remeasured,
      adrift,
      unpriced: [
        ...unpricedZonesOf(file, lines).map(zone => ({zone})),
        ...partPricedZonesOf(file, lines),
      ],
      patch,
      save,
      takeOffsBehind: ({source}) =>
        (type === 'quote' && source?.kind === 'takeOff'
          ? needsBehind(file, source)
          : []
        ).map(({zone}) => ({
          label: zone.label,
          params: {jobId, quoteId: id, areaId: zone.areaId, zoneId: zone.id},
        })),
      add: line => patch({id: newId(), ...line}),
      move: (line, step) => patch(...movedLine(lines, line, step)),
      moveRoom: (room, step) => patch(...movedRoom(lines, room, step)),
      duplicate: line => patch(duplicatedLine(lines, line, newId())),
      remove: line =>
        undoable('Line removed', removedLines(file, stored, [line.id])),
      removeAdrift: () =>
        undoable(
          `${countOf(adrift.length, 'line')} removed`,
          removedLines(
            file,
            stored,
            adrift.map(line => line.id),
          ),
        ),
      keepAdrift: () => patch(...adrift.map(untiedLine)),
      waive: topUp =>
        undoable('Minimum charge waived', waivedMinimum(stored, topUp)),
      acceptRemeasure: () => patch(...remeasured.map(asMeasured)),
      setDiscount: discount => change(type, id, {discount}),
    };
  }, [type, id, jobId, stored, areas, takeOffs, products, change, commit]);
};
