// What a tiler might do next on one phone. Each deed that saves something gives
// a promise about the books, which must hold once every phone has synced.
import {
  draftRevisionOf,
  isSent,
  jobsOfCustomer,
  recordIn,
  recordsIn,
  revisionEdit,
} from '../../../core/index.js';

const kept = (type, id) => ({
  what: `${type} ${id}`,
  holds: books => Boolean(recordIn(books, type, id)),
});

const lineKept = (type, id) => ({
  what: `line ${id}`,
  holds: books =>
    recordsIn(books, type).some(({lines}) => lines.some(l => l.id === id)),
});

const newLine = ({dice, newId}) => ({
  id: newId(),
  description: 'Tiling',
  qty: 1 + dice.below(20),
  unitPrice: 42.5,
});

const withJob = deed => (phone, world) => {
  const job = world.dice.pick(phone.all('job'));
  return job && deed(phone, job, world);
};

const withDocument = (wanted, deed) => (phone, world) => {
  const type = world.dice.pick(['quote', 'invoice']);
  const record = world.dice.pick(phone.all(type).filter(wanted));
  return record && deed(phone, type, record, world);
};

const isDraft = record => !isSent(record);

const addCustomer = async phone => {
  await phone.add('customer', {name: 'Example', phone: '07700900123'});
};

const removeCustomer = async (phone, {dice}) => {
  const customer = dice.pick(phone.all('customer'));
  if (
    customer &&
    jobsOfCustomer(phone.state().books, customer.id).length === 0
  ) {
    await phone.replica.commit([
      {type: 'customer', recordId: customer.id, remove: true},
    ]);
  }
};

const addJob = async (phone, {dice}) => {
  const customerId = dice.pick(phone.all('customer'))?.id;
  return (
    customerId &&
    kept('job', await phone.add('job', {customerId, title: 'Hall'}))
  );
};

const addNote = withJob(async (phone, job, {newId}) => {
  const note = `Note ${newId()}.`;
  await phone.change('job', job.id, {notes: `${job.notes}\n${note}`.trim()});
  return {
    what: note,
    holds: books => recordIn(books, 'job', job.id).notes.includes(note),
  };
});

const addDraft = withJob(async (phone, job, world) => {
  const type = world.dice.pick(['quote', 'invoice']);
  const line = newLine(world);
  await phone.add(type, {jobId: job.id, lines: [line]});
  return lineKept(type, line.id);
});

const addLine = withDocument(isDraft, async (phone, type, draft, world) => {
  const line = newLine(world);
  await phone.change(type, draft.id, {lines: [line]});
  return lineKept(type, line.id);
});

const send = withDocument(isDraft, async (phone, type, draft) => {
  await phone.send(type, draft.id);
  const {lines, total} = phone.get(type, draft.id);
  const ids = ({lines: some}) => some.map(({id}) => id).join();
  return {
    what: `the ${type} that ${draft.id}'s customer holds`,
    holds: books =>
      recordsIn(books, type).some(
        sent =>
          isSent(sent) && sent.total === total && ids(sent) === ids({lines}),
      ),
  };
});

const revise = withDocument(isSent, async (phone, type, sent, {newId}) => {
  if (!draftRevisionOf(phone.all(type), sent)) {
    await phone.replica.commit([revisionEdit(type, sent, newId())]);
  }
});

const takePayment = async (phone, {dice}) => {
  const invoice = dice.pick(phone.all('invoice').filter(isSent));
  const payment = invoice && {
    jobId: invoice.jobId,
    invoiceId: invoice.id,
    amount: 10,
    paidOn: '2026-10-01',
  };
  return payment && kept('payment', await phone.add('payment', payment));
};

export const DEEDS = [
  addCustomer,
  removeCustomer,
  addJob,
  addNote,
  addNote,
  addDraft,
  addLine,
  addLine,
  send,
  send,
  revise,
  takePayment,
];
