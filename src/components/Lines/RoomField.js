// A line's room: typed, or one tap for a room that the draft already has.
import {useWatch} from 'react-hook-form';
import {Chip, Field, Row, Stack} from '~components/Common';

const MOST_OFFERED = 8;

export const RoomField = ({form, lines}) => {
  const current = useWatch({control: form.control, name: 'room'});
  const rooms = [...new Set(lines.map(line => line.room))].filter(Boolean);
  return (
    <Stack gap="xs">
      <Field form={form} name="room" />
      <Row wrap gap="sm">
        {rooms.slice(0, MOST_OFFERED).map(room => (
          <Chip
            key={room}
            label={room}
            selected={room === current}
            onPress={() => form.fill({room: room === current ? '' : room})}
          />
        ))}
      </Row>
    </Stack>
  );
};
