// What has not reached the server, and what it turned down.
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import {
  ActionButton,
  Card,
  EmptyList,
  ListRow,
  Row,
  ScreenFrame,
  Section,
  ThemedText,
} from '~components/Common';
import {EvictionNotice} from '~components/Faults/EvictionNotice';
import {STOP_NOTICES, SyncStopNotice} from '~components/Faults/SyncStopNotice';
import {syncIconOf, syncLabelOf} from '~components/Home/SyncMark';
import {UploadNotice} from '~components/Photos';
import {describeChange} from '~core/records';
import {useRecords} from '~hooks/records/useRecordIndex';
import {useUnsynced} from '~hooks/sync/useUnsynced';
import {copyText} from '~native/clipboard';
import {notify} from '~utils/notify';

const RefusedCard = ({refusal, onDismiss}) => {
  const {title, typed} = describeChange(refusal.body);
  const copy = async () => (await copyText(typed)) && notify('Copied.');
  return (
    <Card>
      <ThemedText variant="strong">{title}</ThemedText>
      <ThemedText variant="small" tone="error">
        {refusal.message}
      </ThemedText>
      {typed ? <ThemedText selectable>{typed}</ThemedText> : null}
      <Row wrap>
        {typed ? (
          <ActionButton
            kind="second"
            compact
            grow
            label="Copy"
            onPress={copy}
          />
        ) : null}
        <ActionButton
          kind="second"
          compact
          grow
          label="Dismiss"
          onPress={onDismiss}
        />
      </Row>
    </Card>
  );
};

export const SyncDetail = () => {
  const {sync, refusals, dismiss, discard} = useUnsynced();
  const photos = useRecords('photo');
  return (
    <ScreenFrame
      title="Sync"
      subtitle="Work is saved on this device first"
      footer={<ActionButton label="Sync now" onPress={sync.syncNow} />}>
      <Card rows>
        <ListRow
          icon={syncIconOf(sync)}
          tone={sync.isStopped ? 'warning' : 'success'}
          title={syncLabelOf(sync)}
          subtitle={
            sync.unsent > sync.failed &&
            !STOP_NOTICES[sync.state] &&
            'It syncs by itself when there is signal.'
          }
        />
      </Card>
      <SyncStopNotice />
      <EvictionNotice />
      <UploadNotice photos={photos} />
      <Section title="Not accepted by the server">
        {refusals.length === 0 && (
          <Card>
            <EmptyList
              icon={CloudCheck}
              title="Nothing was turned down"
              text="If a change ever is, what you typed is kept here."
            />
          </Card>
        )}
        {refusals.map(refusal => (
          <RefusedCard
            key={refusal.body.id}
            refusal={refusal}
            onDismiss={() => dismiss(refusal)}
          />
        ))}
      </Section>
      {sync.unsent > 0 && (
        <ActionButton
          kind="danger"
          label="Discard unsynced work"
          onPress={discard}
        />
      )}
    </ScreenFrame>
  );
};
