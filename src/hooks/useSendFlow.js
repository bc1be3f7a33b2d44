// Sending a quote or an invoice, from the Send button to the share sheet. Give
// the result, as `flow`, to the parts in ~components/Sending.
import {useCallback, useState} from 'react';
import {useConfirm} from '~context/ConfirmContext';
import {
  businessIn,
  documentOf,
  hasContact,
  isSent,
  jobFileIn,
  lacksTraderAddress,
  messageFor,
  recordIn,
  reminderFor,
  sendProblem,
  sendQueries,
  withoutFieldName,
} from '~core';
import {notify} from '~utils/notify';
import {useAccount} from './useAccount';
import {useLatestBooks} from './useBooks';
import {useEdits} from './useEdits';
import {useFieldProblems} from './useFieldProblems';
import {useSend} from './useSend';
import {useSharing} from './useSharing';
import {todayIn} from './useToday';

const NO_ADDRESS_FOR_A_MEMBER = {
  title: 'Send without the business address?',
  message:
    'The cancellation form must show it. Only the owner can add it, in Business details.',
};

export const useSendFlow = (type, id) => {
  const latestBooks = useLatestBooks();
  const {change} = useEdits();
  const confirm = useConfirm();
  const send = useSend();
  const {shareDocument, shareReminder, ...sharing} = useSharing(type, id);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const updateSheet = useCallback(
    news => setSheet(open => open && {...open, ...news}),
    [],
  );
  const {holdFor, isHeld} = useFieldProblems(id);
  const {isOwner} = useAccount();

  const read = () => {
    const books = latestBooks();
    const record = recordIn(books, type, id);
    const {job} = jobFileIn(books, record.jobId);
    const customer = recordIn(books, 'customer', job.customerId);
    return {books, record, customer, today: todayIn(books)};
  };

  /** Puts each of Send's questions that is not among `asked`. Gives them all, or null after a no. */
  const ask = async (asked = []) => {
    const {books, record, today} = read();
    const queries = [
      ...sendQueries(books, type, record, today),
      !isOwner &&
        lacksTraderAddress(documentOf(books, type, record, today)) &&
        NO_ADDRESS_FOR_A_MEMBER,
    ].filter(Boolean);
    for (const query of queries) {
      const isAsked = asked.some(
        each => each.title === query.title && each.message === query.message,
      );
      if (!isAsked && !(await confirm({...query, confirmLabel: 'Carry on'}))) {
        return null;
      }
    }
    return queries;
  };

  const startSending = async () => {
    if (isHeld()) {
      return;
    }
    const {books, record, customer, today} = read();
    const problem = sendProblem(books, type, record, today);
    // A missing contact is put right in the sheet itself.
    const needsContact = !hasContact(customer);
    const document = documentOf(books, type, record, today);
    if (problem && !(needsContact && document.lines.length > 0)) {
      notify(withoutFieldName(problem), {tone: 'error'});
      return;
    }
    const asked = await ask();
    if (!asked) {
      return;
    }
    const written = messageFor(books, type, id, today);
    setSheet({
      ...written,
      purpose: 'send',
      customer: {...customer, ...document.customer},
      needsContact,
      needsAddress: isOwner && lacksTraderAddress(document),
      asked,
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
  const submitSheet = async ({message, address, ...contact}) => {
    const {purpose, number, total, customer, needsContact, needsAddress} =
      sheet;
    if (purpose === 'remind') {
      if ((await shareReminder({message, number})).shared) {
        closeSheet();
      }
      return;
    }
    if (needsContact && !(await change('customer', customer.id, contact))) {
      return;
    }
    if (
      needsAddress &&
      !(await change('business', businessIn(latestBooks()).id, {address}))
    ) {
      return;
    }
    // Another phone's change, or the customer's answer, may have come while the sheet was open.
    const {record} = read();
    if (!isSent(record) && !(await ask(sheet.asked))) {
      closeSheet();
      return;
    }
    const sent = await send(type, id);
    if (sent.problem) {
      updateSheet({problem: sent.problem});
      return;
    }
    await shareDocument(sent.id, {message, number, total});
    closeSheet();
  };

  return {
    type,
    id,
    sheet,
    holdFor,
    isHeld,
    updateSheet,
    startSending,
    startReminding,
    submitSheet,
    closeSheet,
    ...sharing,
  };
};
