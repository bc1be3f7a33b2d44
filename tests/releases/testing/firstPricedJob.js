// 0.1.0's priced job, with the steps that `playHistory` takes.
import {importFirstRelease} from './firstRelease.js';

export const firstCore = await importFirstRelease('core/index.js');
const {openPricedJob} = await importFirstRelease(
  'core/takeoff/testing/pricedJob.js',
);

export const openFirstPricedJob = prices => {
  const job = openPricedJob(prices);
  const {ledger, file, patch, product} = job;
  const stored = () => job.quote().lines;
  const undoable = ({patches, undo}) => {
    patch(...patches);
    return () => patch(...undo);
  };
  const takeOffOf = areaId =>
    firstCore.takeOffAt(file(), stored(), {areaId, zoneId: 'main'});
  const edit = (entry, changed) =>
    patch(...firstCore.savedLine(job.lines(), entry, changed));
  const entriesWhere = isIt => job.entries().filter(isIt);
  return {
    ...job,
    edit,
    add: line => edit({line: {id: ledger.newId()}, isNew: true}, line),
    price: (areaId, {pattern, leveller, preparation, ...choices}) => {
      const {tiling} = firstCore.withTile(
        {tiling: {pattern}},
        product(choices.tile) ?? null,
      );
      job.price(areaId, {
        ...choices,
        tiling,
        leveller: leveller && {...product(leveller), depthMm: 3},
        preparation: preparation.map(work => ({qty: 1, ...work})),
      });
    },
    remove: (...ids) => undoable(firstCore.removedLines(file(), stored(), ids)),
    takeOff: areaId =>
      undoable(firstCore.droppedTakeOff(file(), stored(), takeOffOf(areaId))),
    waive: topUp => undoable(firstCore.waivedMinimum(stored(), topUp)),
    duplicate: line =>
      patch(firstCore.duplicatedLine(job.lines(), line, ledger.newId())),
    move: patches => patch(...patches),
    isOn: areaId =>
      stored().some(line =>
        firstCore.isFromTakeOff(line, takeOffOf(areaId)?.id),
      ),
    keepAdrift: () =>
      patch(
        ...entriesWhere(x => x.isAdrift).map(x => firstCore.untiedLine(x.line)),
      ),
    acceptRemeasure: () =>
      patch(...entriesWhere(x => x.wasQty !== null).map(firstCore.asMeasured)),
    relist: (name, fields) => {
      const {kind, id} = product(name);
      ledger.change(kind === 'labour' ? 'labourRate' : 'material', id, fields);
    },
  };
};
