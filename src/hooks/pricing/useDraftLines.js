// A draft's lines as they stand today, and everything that the tiler does to them.
import {useMemo} from 'react';
import {
  addedLine,
  draftEdits,
  duplicatedLine,
  editedLine,
  entriesOf,
  keptLines,
  listedPriceOf,
  listingOf,
  movedLine,
  movedRoom,
  partPricedZonesOf,
  remeasureSeen,
  removedLines,
  unpricedLengthsOf,
  unpricedZonesOf,
  waivedMinimum,
} from '~core/pricing';
import {useEdits} from '~hooks/records/useEdits';
import {useJobRecords} from '~hooks/records/useRecordIndex';
import {countOf} from '~utils/countOf';
import {newId} from '~utils/newId';
import {notify} from '~utils/notify';
import {useProductsById} from './useProducts';
import {useStableLines} from './useStableLines';

export const useDraftLines = (type, draft) => {
  const {id, jobId, lines: handLines, choices, parts, overrides} = draft;
  const {areas} = useJobRecords(jobId);
  const products = useProductsById();
  const {commit} = useEdits();
  const derived = entriesOf({areas, products}, draft);
  const lines = useStableLines(derived);

  // Memoised, so that typing elsewhere in the draft re-renders no lines.
  return useMemo(() => {
    const basis = {areas, products};
    const lists = {lines: handLines, choices, parts, overrides};
    const entries = derived.map((entry, at) => ({
      ...entry,
      line: lines[at],
      listed: listedPriceOf(entry.line, products.get(entry.line.sourceId)),
    }));
    const adrift = entries.filter(entry => entry.isAdrift);
    const apply = (changes, base) =>
      commit(draftEdits(type, id, changes, base));
    const undoable = async (said, {changes, undo}, base) => {
      if (await apply(changes, base)) {
        notify(said, {action: {label: 'Undo', onPress: () => apply(undo)}});
      }
    };
    const remove = (said, going, base) =>
      undoable(
        said,
        removedLines(
          basis,
          lists,
          going.map(line => line.id),
        ),
        base,
      );

    const save = (entry, {keep, ...values}, base) => {
      const listing = keep && listingOf({...entry?.line, ...values}, newId());
      const fields = {...values, ...listing?.lineFields};
      const changes = entry
        ? editedLine(entries, entry, fields)
        : addedLine(entries, {id: newId(), ...fields});
      return commit([
        ...(listing ? [listing.edit] : []),
        ...draftEdits(type, id, changes, base),
      ]);
    };

    return {
      entries,
      lines,
      remeasured: entries.filter(entry => entry.wasQty !== null),
      adrift: adrift.map(entry => entry.line),
      unpriced: [
        ...unpricedZonesOf(basis, lists).map(zone => ({zone})),
        ...partPricedZonesOf(basis, lists),
        ...unpricedLengthsOf(basis, lists),
      ],
      save,
      zonesBehind: ({needs}) =>
        needs.map(({zone}) => ({
          label: zone.label,
          params: {jobId, quoteId: id, areaId: zone.areaId, zoneId: zone.id},
        })),
      add: line => apply(addedLine(entries, {id: newId(), ...line})),
      move: (line, step) => apply(movedLine(lines, line, step)),
      moveRoom: (room, step) => apply(movedRoom(lines, room, step)),
      duplicate: line => apply(duplicatedLine(entries, line, newId())),
      remove: (line, base) => remove('Line removed', [line], base),
      removeAdrift: () =>
        remove(
          `${countOf(adrift.length, 'line')} removed`,
          adrift.map(entry => entry.line),
        ),
      keepAdrift: () => apply(keptLines(entries, adrift)),
      waive: topUp =>
        undoable('Minimum charge waived', waivedMinimum(entries, topUp)),
      acceptRemeasure: () => apply(remeasureSeen(basis, lists)),
      setDiscount: (discount, base) => apply({discount}, base),
    };
  }, [
    type,
    id,
    jobId,
    handLines,
    choices,
    parts,
    overrides,
    derived,
    lines,
    areas,
    products,
    commit,
  ]);
};
