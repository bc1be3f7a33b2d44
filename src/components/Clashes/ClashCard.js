// Shows two phones' values for one field, each with a button to pick it.
import {
  ActionButton,
  Card,
  Divider,
  Notice,
  Row,
  Stack,
  ThemedText,
} from '~components/Common';
import {PlanThumbnail} from '~components/Sketch';

const THUMBNAIL = 72;

const Value = ({caption, text, sketch, action, onPress}) => (
  <Stack gap="sm">
    <Row>
      {sketch && <PlanThumbnail area={sketch} width={THUMBNAIL} />}
      <Stack grow gap="xs">
        <ThemedText variant="small" tone="muted">
          {caption}
        </ThemedText>
        <ThemedText selectable>{text}</ThemedText>
      </Stack>
    </Row>
    {onPress && (
      <ActionButton kind="second" compact label={action} onPress={onPress} />
    )}
  </Stack>
);

/** `onKeep` and `onTake` are left out for someone who may not change the record. */
export const ClashCard = ({clash, wording, onKeep, onTake}) => {
  const {subject, label, current, other, sketches = []} = wording;
  if (clash.isRemoval) {
    return (
      <Notice
        tone="warning"
        title={`${label} has been kept`}
        text={`One phone removed it while another was working on it${subject ? `, in ${subject}` : ''}.`}
        actions={[onKeep && {label: 'Got it', onPress: onKeep}]}
      />
    );
  }
  return (
    <Card>
      <Stack gap="xs">
        <ThemedText variant="strong" tone="warning">
          {label}: changed on two phones
        </ThemedText>
        <ThemedText variant="small" tone="muted">
          {subject}
        </ThemedText>
      </Stack>
      <Value
        caption={clash.isJoined ? 'Now, with both phones’ lines' : 'Now'}
        text={current}
        sketch={sketches[0]}
        action={clash.isJoined ? 'Keep both' : 'Keep this'}
        onPress={onKeep}
      />
      <Divider />
      <Value
        caption="The other version"
        text={other}
        sketch={sketches[1]}
        action="Use this instead"
        onPress={onTake}
      />
    </Card>
  );
};
