// The lines that an optional extra takes the place of, so that two tiles are never both billed.
import {useState} from 'react';
import {
  ActionButton,
  PickerField,
  Sheet,
  SwitchRow,
  ThemedText,
} from '~components/Common';

export const ReplacesField = ({lines, value, onChange, options, ...field}) => {
  const [isOpen, setOpen] = useState(false);
  const ids = lines.map(({id}) => id).filter(id => value?.includes(id));
  const close = () => setOpen(false);
  return (
    <PickerField
      {...field}
      placeholder="Nothing"
      text={lines
        .filter(line => ids.includes(line.id))
        .map(line => line.description)
        .join(', ')}
      onPress={() => setOpen(true)}>
      {isOpen && (
        <Sheet
          title="Lines that it replaces"
          onClose={close}
          footer={<ActionButton label="Done" onPress={close} />}>
          {lines.length === 0 && (
            <ThemedText tone="muted">
              The quote has no other lines yet.
            </ThemedText>
          )}
          {lines.map(({id, description, room}) => (
            <SwitchRow
              key={id}
              label={description}
              hint={room}
              value={ids.includes(id)}
              onChange={on =>
                onChange(on ? [...ids, id] : ids.filter(other => other !== id))
              }
            />
          ))}
        </Sheet>
      )}
    </PickerField>
  );
};
