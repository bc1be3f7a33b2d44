// What is still to do after a send: at most one notice, the most pressing.
import Link from 'lucide-react-native/icons/link';
import {Notice} from '~components/Common';
import {sharingOf} from '~core/quotes';
import {isSent} from '~core/records';
import {useJobRecords, useRecord} from '~hooks/records/useRecordIndex';

export const RenumberedNotice = ({flow, record, customerName}) => (
  <Notice
    tone="warning"
    title={`${record.formerNumber} is now ${record.number}`}
    text={[
      `Another phone took ${record.formerNumber} first. Send ${customerName} the corrected copy.`,
      flow.pdfFault,
    ]
      .filter(Boolean)
      .join('\n')}
    actions={[
      {label: `Resend as ${record.number}`, onPress: flow.shareAgain},
      {label: 'Dismiss', onPress: flow.dismissRenumbering},
    ]}
  />
);

/** With `isSettled`, as once it is answered or paid, the customer evidently has it. */
export const SendNotices = ({flow, isSettled}) => {
  const record = useRecord(flow.type, flow.id);
  const jobRecords = useJobRecords(record?.jobId);
  // While the send sheet is up, the share is still on its way.
  if (!jobRecords || !isSent(record) || flow.sheet?.purpose === 'send') {
    return null;
  }
  const {isShared, isRenumbered, lacksLink} = sharingOf(jobRecords, record);
  const customerName = record.frozen.customer.name;
  if (isRenumbered) {
    return <RenumberedNotice {...{flow, record, customerName}} />;
  }
  if (flow.pdfFault) {
    return (
      <Notice
        tone="error"
        title="The PDF was not made"
        text={`${flow.pdfFault}\n${record.number} is saved, and keeps its number.`}
        actions={[
          {label: 'Try again', onPress: flow.shareAgain},
          record.linkIsPublic && {label: 'Share link', onPress: flow.shareLink},
        ]}
      />
    );
  }
  if (isSettled) {
    return null;
  }
  if (!isShared) {
    return (
      <Notice
        tone="warning"
        title="Not shared yet"
        text={`${record.number} is saved, but ${customerName} may not have it.`}
        actions={[
          {label: 'Share again', onPress: flow.shareAgain},
          {label: 'They have it', onPress: flow.markShared},
        ]}
      />
    );
  }
  return (
    lacksLink && (
      <Notice
        icon={Link}
        title="The link is ready"
        text={`${record.number} went out without it. With it, ${customerName} can ${flow.type === 'quote' ? 'accept online' : 'see what is owed'}.`}
        actions={[{label: 'Share link', onPress: flow.shareLink}]}
      />
    )
  );
};
