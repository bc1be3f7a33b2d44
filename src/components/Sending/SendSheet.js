// The one step between Send and the share sheet: who it is for, and the message.
// Keep it mounted while a draft turns into a sent document beneath it.
import Send from 'lucide-react-native/icons/send';
import {
  ActionButton,
  Fields,
  Notice,
  Sheet,
  ThemedText,
  useFields,
} from '~components/Common';
import {sendingFields} from '~config/sendingFields';
import {hasContact} from '~core/sending';
import {formatPhone} from '~utils/contact';
import {DraftNews} from './DraftNews';
import {ReminderNews} from './ReminderNews';

const contactProblems = values =>
  !hasContact(values) && {phone: 'Enter a phone number or an email.'};

const OpenSheet = ({flow, sheet}) => {
  const {purpose, title, number, message, customer, needsContact} = sheet;
  const form = useFields(sendingFields(sheet), {
    values: {message},
    check: needsContact ? contactProblems : undefined,
  });
  const isReminder = purpose === 'remind';
  const what = title.replace(/^[A-Z](?![A-Z])/, first => first.toLowerCase());
  return (
    <Sheet
      form={form}
      title={`${isReminder ? 'Remind' : 'Send to'} ${customer.name}`}
      subtitle={[customer.phone && formatPhone(customer.phone), customer.email]
        .filter(Boolean)
        .join(' · ')}
      onClose={flow.closeSheet}
      footer={
        <ActionButton
          icon={Send}
          label={isReminder ? 'Share reminder' : `Send ${number}`}
          onPress={form.submit(flow.submitSheet)}
        />
      }>
      {sheet.problem && (
        <Notice tone="error" title="Not sent" text={sheet.problem} />
      )}
      {!isReminder && <DraftNews {...{flow, form}} />}
      {needsContact && (
        <Notice text="Add a phone number or an email. It is saved to the customer." />
      )}
      {isReminder && <ReminderNews {...{flow, form}} />}
      <Fields form={form} />
      {!isReminder && (
        <ThemedText variant="small" tone="muted">
          The PDF goes with this message, and you choose the app next. Sending
          locks the {what}.
        </ThemedText>
      )}
    </Sheet>
  );
};

export const SendSheet = ({flow}) =>
  flow.sheet && <OpenSheet flow={flow} sheet={flow.sheet} />;
