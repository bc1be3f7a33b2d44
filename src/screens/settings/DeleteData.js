// Deleting the account and, for an owner, the whole business.
import Trash from 'lucide-react-native/icons/trash';
import {ExportCard} from '~components/Account/ExportCard';
import {
  ActionButton,
  Card,
  Fields,
  Notice,
  ScreenFrame,
  Section,
  ThemedText,
} from '~components/Common';
import {useAccount} from '~hooks/account/useAccount';
import {useDeletion} from '~hooks/account/useYourData';

const WHAT_GOES = {
  owner:
    'Every customer, job, quote, invoice and photo is deleted, and then your account. Links that you sent to customers stop working, and your team’s phones are cleared.',
  member:
    'Your account is deleted, and this device is cleared. The business keeps its customers, jobs, quotes and invoices. If you use another device too, let it sync first.',
};

export const DeleteData = () => {
  const {isOwner} = useAccount();
  const {form, problem, deleteAll} = useDeletion();
  return (
    <ScreenFrame
      title="Delete my data"
      subtitle="It needs a connection"
      footer={
        <>
          {problem ? (
            <Notice tone="error" title="Not deleted" text={problem} />
          ) : null}
          <ActionButton
            kind="danger"
            icon={Trash}
            label="Delete for good"
            onPress={deleteAll}
          />
        </>
      }>
      {isOwner && (
        <Section title="First, take a copy">
          <ExportCard kind="second" />
        </Section>
      )}
      <Section title="This cannot be undone">
        <Card>
          <ThemedText tone="muted">
            {WHAT_GOES[isOwner ? 'owner' : 'member']}
          </ThemedText>
          <Fields form={form} />
        </Card>
      </Section>
    </ScreenFrame>
  );
};
