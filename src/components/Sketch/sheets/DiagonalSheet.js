// Picks a diagonal's two corners without the drawing.
import {useState} from 'react';
import {ActionButton, FilterChips, Sheet, ThemedText} from '~components/Common';

export const DiagonalSheet = ({face, moves}) => {
  const [ends, setEnds] = useState({from: 0, to: 2});
  const options = face.corners.map(({letter}, value) => ({
    value,
    label: letter,
  }));
  const measure = () => {
    moves.closeSheet();
    moves.typeBetween(ends.from, ends.to);
  };
  const corners = (end, label) => (
    <>
      <ThemedText variant="label">{label}</ThemedText>
      <FilterChips
        wrap
        label={label}
        options={options}
        value={ends[end]}
        onChange={index => setEnds({...ends, [end]: index})}
      />
    </>
  );
  return (
    <Sheet
      title="Add a diagonal"
      onClose={moves.closeSheet}
      footer={
        <ActionButton
          label="Type its length"
          disabled={ends.from === ends.to}
          onPress={measure}
        />
      }>
      {corners('from', 'From corner')}
      {corners('to', 'To corner')}
    </Sheet>
  );
};
