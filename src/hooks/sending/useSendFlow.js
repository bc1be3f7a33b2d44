// Sending a quote or an invoice, from the Send button to the share sheet. Give
// the result, as `flow`, to the parts in ~components/Sending.
import {useCallback, useState} from 'react';
import {useConfirm} from '~context/ConfirmContext';
import {
  businessIn,
  isSent,
  jobRecordsIn,
  recordIn,
  withoutFieldName,
} from '~core/records';
import {
  documentOf,
  hasContact,
  lacksTraderAddress,
  messageFor,
  reminderFor,
  sendProblem,
  sendWarnings,
} from '~core/sending';
import {useAccount} from '~hooks/account/useAccount';
import {useFieldProblems} from '~hooks/forms/useFieldProblems';
import {useEdits} from '~hooks/records/useEdits';
import {useLatestIndex} from '~hooks/records/useRecordIndex';
import {todayIn} from '~hooks/records/useToday';
import {notify} from '~utils/notify';
import {useSend} from './useSend';
import {useSharing} from './useSharing';

const NO_ADDRESS_FOR_A_MEMBER = {
  title: 'Send without the business address?',
  message:
    'The cancellation form must show it. Only the owner can add it, in Business details.',
};

export const useSendFlow = (type, id) => {
  const latestIndex = useLatestIndex();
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
    const recordIndex = latestIndex();
    const record = recordIn(recordIndex, type, id);
    const {job} = jobRecordsIn(recordIndex, record.jobId);
    const customer = recordIn(recordIndex, 'customer', job.customerId);
    return {recordIndex, record, customer, today: todayIn(recordIndex)};
  };

  /** Puts each of Send's questions that is not among `asked`. Gives them all, or null after a no. */
  const ask = async (asked = []) => {
    const {recordIndex, record, today} = read();
    const warnings = [
      ...sendWarnings(recordIndex, type, record, today),
      !isOwner &&
        lacksTraderAddress(documentOf(recordIndex, type, record, today)) &&
        NO_ADDRESS_FOR_A_MEMBER,
    ].filter(Boolean);
    for (const warning of warnings) {
      const isAsked = asked.some(
        each =>
          each.title === warning.title && each.message === warning.message,
      );
      if (
        !isAsked &&
        !(await confirm({...warning, confirmLabel: 'Carry on'}))
      ) {
        return null;
      }
    }
    return warnings;
  };

  const startSending = async () => {
    if (isHeld()) {
      return;
    }
    const {recordIndex, record, customer, today} = read();
    const problem = sendProblem(recordIndex, type, record, today);
    // A missing contact is put right in the sheet itself.
    const needsContact = !hasContact(customer);
    const document = documentOf(recordIndex, type, record, today);
    if (problem && !(needsContact && document.lines.length > 0)) {
      notify(withoutFieldName(problem), {tone: 'error'});
      return;
    }
    const asked = await ask();
    if (!asked) {
      return;
    }
    const written = messageFor(recordIndex, type, id, today);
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
    const {recordIndex, customer, today} = read();
    setSheet({
      ...reminderFor(recordIndex, type, id, today),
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
      !(await change('business', businessIn(latestIndex()).id, {address}))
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
