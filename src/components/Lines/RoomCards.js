// Lines grouped by room, each room with its subtotal. With no `onOpen` they are only read.
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {
  Card,
  Row,
  ThemedText,
  useIsLargeText,
  usePalette,
} from '~components/Common';
import {formatMoney} from '~core/money';
import {
  isTopUp,
  linesByRoom,
  movableRoomsOf,
  NO_ROOM,
  outdatedEdgesOf,
} from '~core/pricing';
import {space} from '~theme';
import {LineRow} from './LineRow';
import {MoveButtons} from './MoveButtons';

const LONG_DOCUMENT = 40;

const RoomHeading = ({name, sum, move}) => {
  const backgroundColor = usePalette().neutralTint;
  const isLarge = useIsLargeText();
  return (
    <Row wrap gap="xs" style={{backgroundColor}}>
      <Row
        wrap
        gap="xs"
        accessible
        role="group"
        aria-label={`${name} ${sum}`.trim()}
        style={[styles.room, isLarge && styles.alone]}>
        <ThemedText
          variant="label"
          numberOfLines={2}
          style={[styles.name, isLarge && styles.alone]}>
          {name}
        </ThemedText>
        {!move && <ThemedText variant="label">{sum}</ThemedText>}
      </Row>
      {move && <MoveButtons kind="plain" name={`all of ${name}`} {...move} />}
    </Row>
  );
};

const RoomCardList = ({entries, currency, onOpen, onMove, onMoveRoom}) => {
  const byId = new Map(entries.map(entry => [entry.line.id, entry]));
  const rooms = linesByRoom(entries.map(entry => entry.line));
  const named = movableRoomsOf(rooms).map(({room}) => room);

  return rooms.map(({room, lines, subtotal}) => {
    const name = room || NO_ROOM;
    const movable = lines.filter(line => !isTopUp(line));
    return (
      <Card
        key={room}
        rows
        style={entries.length > LONG_DOCUMENT && styles.lazy}>
        {(room !== '' || rooms.length > 1) && (
          <RoomHeading
            name={name}
            sum={
              lines.every(line => line.optional)
                ? ''
                : formatMoney(subtotal, currency)
            }
            move={
              onMoveRoom &&
              named.length > 1 &&
              named.includes(room) && {
                isFirst: room === named[0],
                isLast: room === named[named.length - 1],
                onMove: step => onMoveRoom(room, step),
              }
            }
          />
        )}
        {lines.map(line => {
          const entry = byId.get(line.id);
          const {wasQty, measuredQty, isAdrift, listed} = entry;
          return (
            <LineRow
              key={line.id}
              {...{line, wasQty, measuredQty, isAdrift, currency, onOpen}}
              hasOldEdge={outdatedEdgesOf(entry).length > 0}
              listedPrice={listed?.unitPrice}
              onMove={isTopUp(line) ? undefined : onMove}
              isFirst={line === movable[0]}
              isLast={line === movable[movable.length - 1]}
            />
          );
        })}
      </Card>
    );
  });
};

export const RoomCards = memo(RoomCardList);

const styles = StyleSheet.create({
  // Lets a browser skip laying out off-screen rooms at each keystroke.
  lazy: {contentVisibility: 'auto', containIntrinsicSize: 'auto 400px'},
  room: {flex: 1, paddingHorizontal: space.lg, paddingVertical: space.sm},
  name: {flex: 1, marginRight: space.sm},
  alone: {minWidth: '100%'},
});
