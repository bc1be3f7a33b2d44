// What a tiler might do next on one phone. What is typed is counted in `world.typed`. An action may
// also give a promise about the record index, which must hold once every phone has synced.
import {draftRevisionOf, revisionEdit} from '../../../core/quotes/index.js';
import {
  baseOf,
  baseWith,
  clashesIn,
  contentsOfJob,
  isSent,
  jobsOfCustomer,
  recordIn,
  recordsIn,
} from '../../../core/records/index.js';
import {keepingEdits, takingEdits} from '../../../core/sending/index.js';

const newLine = ({random, newId, typed}) => ({
  id: newId(),
  description: typed.text(),
  qty: 2 + random.below(20),
  unitPrice: typed.price(),
});

const outline = ({typed}) => [
  {x: 0, y: 0},
  {x: typed.length(), y: 0},
  {x: 0, y: 1},
];

const withRecord = (types, wanted, act) => (phone, world) => {
  const type = world.random.pick(types);
  const record = world.random.pick(phone.all(type).filter(wanted));
  return record && act(phone, type, record, world);
};

const any = () => true;
const isDraft = record => !isSent(record);
const DOCUMENTS = ['quote', 'invoice'];

const addCustomer = (phone, {typed}) =>
  typed.saving([], () =>
    phone.add('customer', {name: typed.text(), phone: '07700900123'}),
  );

const addJob = withRecord(['customer'], any, (phone, type, {id}, {typed}) =>
  typed.saving([], () =>
    phone.add('job', {customerId: id, title: typed.text()}),
  ),
);

const addToJob = withRecord(['job'], any, (phone, _, {id: jobId}, world) => {
  const type = world.random.pick([...DOCUMENTS, 'area']);
  return world.typed.saving([], () =>
    phone.add(
      type,
      type === 'area'
        ? {jobId, name: world.typed.text(), points: outline(world)}
        : {jobId, lines: [newLine(world)]},
    ),
  );
});

const retype =
  name =>
  (record, {typed}) => [record[name], () => ({[name]: typed.text()})];

const rewrite =
  name =>
  (record, {typed, random}) => {
    const lines = record[name].split('\n').filter(Boolean);
    const deleted = random.chance(0.3)
      ? lines.splice(random.below(lines.length), 1)
      : [];
    return [deleted, () => ({[name]: [...lines, typed.text()].join('\n')})];
  };

const onLine = edit => (record, world) => {
  const line = world.random.pick(record.lines);
  const [seen, patch] = line
    ? edit(line, record, world)
    : [[], () => newLine(world)];
  return [seen, () => ({lines: [{id: line?.id, ...patch()}]})];
};

const LINE_EDITS = [
  (record, world) => [[], () => ({lines: [newLine(world)]})],
  onLine((line, _, {typed}) => [
    line.unitPrice,
    () => ({unitPrice: typed.price()}),
  ]),
  onLine((line, _, {typed}) => [
    line.description,
    () => ({description: typed.text()}),
  ]),
  onLine((line, {clashes = []}) => [
    [line, clashes.filter(({path}) => path.startsWith(`lines/${line.id}/`))],
    () => ({remove: true}),
  ]),
];

/** Each gives what it would replace in a record, and a function that types the new fields. */
const EDITS = {
  customer: [retype('name'), retype('address'), rewrite('notes')],
  job: [retype('siteAddress'), rewrite('notes')],
  area: [
    retype('name'),
    (record, world) => [record.points, () => ({points: outline(world)})],
  ],
  quote: [...LINE_EDITS, rewrite('scope')],
  invoice: LINE_EDITS,
};

const save = (phone, {type, record, base}, world) => {
  const [seen, fields] = world.random.pick(EDITS[type])(record, world);
  return world.typed.saving(seen, () =>
    phone.replica.commit([{type, recordId: record.id, fields: fields(), base}]),
  );
};

const edit = withRecord(
  Object.keys(EDITS),
  isDraft,
  (phone, type, record, world) => save(phone, {type, record}, world),
);

const openForm = withRecord(
  Object.keys(EDITS),
  isDraft,
  (phone, type, record) => {
    phone.form = {type, record, base: baseOf(record)};
  },
);

const saveForm = (phone, world) => {
  const {form} = phone;
  phone.form = null;
  return (
    form && phone.get(form.type, form.record.id) && save(phone, form, world)
  );
};

// The box keeps its own text while the cursor is in it, whatever arrives meanwhile.
const typeOn = async (phone, {random, typed}) => {
  const job = random.pick(phone.all('job'));
  if (!phone.get('job', phone.typing?.recordId) || random.chance(0.3)) {
    phone.typing = job && {
      recordId: job.id,
      notes: job.notes,
      base: baseOf(job),
    };
  }
  if (phone.typing) {
    const {recordId, base} = phone.typing;
    await typed.saving([], async () => {
      const notes = `${phone.typing.notes}\n${typed.text()}`;
      const ids = await phone.replica.commit([
        {type: 'job', recordId, fields: {notes}, base},
      ]);
      phone.typing = {recordId, notes, base: baseWith(base, ids)};
    });
  }
};

const remove = withRecord(
  Object.keys(EDITS),
  isDraft,
  (phone, type, record, {typed}) => {
    const {recordIndex} = phone.state();
    const contents =
      type === 'job' ? contentsOfJob(recordIndex, record.id) : [];
    return (
      jobsOfCustomer(recordIndex, record.id).length === 0 &&
      typed.saving([record, contents], () =>
        phone.replica.commit([{type, recordId: record.id, remove: true}]),
      )
    );
  },
);

const currentValueIn = ({record, clash}) => {
  const [name, id, field] = clash.path.split('/');
  return id
    ? record.lines.find(line => line.id === id)?.[field]
    : record[name === 'sketch' ? 'points' : name];
};

const pick = (phone, {random, typed, newId}) => {
  const {recordIndex} = phone.state();
  const open = random.pick(clashesIn(recordIndex));
  if (!open) {
    return null;
  }
  const {isRemoval, isJoined, value} = open.clash;
  const [seen, edits] =
    isRemoval || random.chance(0.5)
      ? [isJoined ? [] : [value], keepingEdits(open)]
      : [currentValueIn(open), takingEdits(recordIndex, open, newId)];
  return typed.saving(seen, () => phone.replica.commit(edits));
};

const send = withRecord(DOCUMENTS, isDraft, async (phone, type, draft) => {
  await phone.send(type, draft.id);
  const {lines, total} = phone.get(type, draft.id);
  const ids = ({lines: some}) => some.map(({id}) => id).join();
  return {
    what: `the ${type} that ${draft.id}'s customer holds`,
    holds: recordIndex =>
      recordsIn(recordIndex, type).some(
        sent =>
          isSent(sent) && sent.total === total && ids(sent) === ids({lines}),
      ),
  };
});

const revise = withRecord(
  DOCUMENTS,
  isSent,
  async (phone, type, sent, {newId}) => {
    if (!draftRevisionOf(phone.all(type), sent)) {
      await phone.replica.commit([revisionEdit(type, sent, newId())]);
    }
  },
);

const takePayment = withRecord(
  ['invoice'],
  isSent,
  async (phone, type, invoice) => {
    const id = await phone.add('payment', {
      jobId: invoice.jobId,
      invoiceId: invoice.id,
      amount: 10,
      paidOn: '2026-10-01',
    });
    return {
      what: `payment ${id}`,
      holds: recordIndex => Boolean(recordIn(recordIndex, 'payment', id)),
    };
  },
);

export const ACTIONS = [
  addCustomer,
  addJob,
  ...[addToJob, remove, send, typeOn, pick].flatMap(act => [act, act]),
  ...Array(7).fill(edit),
  openForm,
  saveForm,
  revise,
  takePayment,
];
