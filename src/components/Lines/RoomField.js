// A line's room: typed, or one tap for a room that the draft already has.
import {Chip, Field, Row, Stack, useFieldValues} from '~components/Common';

const MOST_OFFERED = 8;

export const RoomField = ({form, lines}) => {
  const {typed} = useFieldValues(form);
  const rooms = [...new Set(lines.map(line => line.room))].filter(Boolean);
  return (
    <Stack gap="xs">
      <Field form={form} name="room" />
      <Row wrap gap="sm">
        {rooms.slice(0, MOST_OFFERED).map(room => (
          <Chip
            key={room}
            label={room}
            selected={room === typed.room}
            onPress={() => form.fill({room: room === typed.room ? '' : room})}
          />
        ))}
      </Row>
    </Stack>
  );
};
