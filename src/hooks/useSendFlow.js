// Sending a quote or an invoice, from the Send button to the share sheet. Give
// the result, as `flow`, to the parts in ~components/Sending.
import {useRef, useState} from 'react';
import {useConfirm} from '~context/ConfirmContext';
import {
  documentOf,
  hasContact,
  jobFileIn,
  messageFor,
  recordIn,
  reminderFor,
  sendProblem,
  sendQueries,
  withoutFieldName,
} from '~core';
import {notify} from '~utils/notify';
import {useLatestBooks} from './useBooks';
import {useEdits} from './useEdits';
import {useSend} from './useSend';
import {useSharing} from './useSharing';
import {todayIn} from './useToday';

export const useSendFlow = (type, id) => {
  const latestBooks = useLatestBooks();
  const {change} = useEdits();
  const confirm = useConfirm();
  const send = useSend();
  const {shareDocument, shareReminder, ...sharing} = useSharing(type, id);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  // A field that shows a problem has saved only part of what was typed in it.
  const holds = useRef(new Map());
  const holdFor = (label, problem) =>
    problem ? holds.current.set(label, problem) : holds.current.delete(label);

  const read = () => {
    const books = latestBooks();
    const record = recordIn(books, type, id);
    const {job} = jobFileIn(books, record.jobId);
    const customer = recordIn(books, 'customer', job.customerId);
    return {books, record, customer, today: todayIn(books)};
  };

  const startSending = async () => {
    const [hold] = holds.current;
    if (hold) {
      notify(hold.join(': '), {tone: 'error'});
      return;
    }
    const {books, record, customer, today} = read();
    const problem = sendProblem(books, type, record, today);
    // A missing contact is put right in the sheet itself.
    const needsContact = !hasContact(customer);
    const {lines, customer: addressee} = documentOf(books, type, record, today);
    if (problem && !(needsContact && lines.length > 0)) {
      notify(withoutFieldName(problem), {tone: 'error'});
      return;
    }
    for (const query of sendQueries(books, type, record, today)) {
      if (!(await confirm({...query, confirmLabel: 'Carry on'}))) {
        return;
      }
    }
    const written = messageFor(books, type, id, today);
    setSheet({
      ...written,
      purpose: 'send',
      customer: {...customer, ...addressee},
      needsContact,
    });
  };

  const startReminding = () => {
    const {books, customer, today} = read();
    setSheet({
      ...reminderFor(books, type, id, today),
      purpose: 'remind',
      customer,
    });
  };

  // The sheet stays up meanwhile: iOS will not present over one that is closing.
  const submitSheet = async ({message, ...contact}) => {
    const {purpose, number, customer, needsContact} = sheet;
    if (purpose === 'remind') {
      if ((await shareReminder({message, number})).shared) {
        closeSheet();
      }
      return;
    }
    if (needsContact && !(await change('customer', customer.id, contact))) {
      return;
    }
    const sent = await send(type, id);
    if (sent.problem) {
      setSheet({...sheet, problem: sent.problem});
      return;
    }
    await shareDocument(sent.id, {message, number});
    closeSheet();
  };

  return {
    type,
    id,
    sheet,
    holdFor,
    startSending,
    startReminding,
    submitSheet,
    closeSheet,
    ...sharing,
  };
};
