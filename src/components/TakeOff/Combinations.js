// Sets of choices saved by name: one tap applies one.
import Bookmark from 'lucide-react-native/icons/bookmark-plus';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {
  ActionButton,
  Chip,
  Field,
  IconButton,
  Row,
  Section,
  Sheet,
  Stack,
  ThemedText,
  useFields,
} from '~components/Common';
import {combinationFields} from '~config/takeOffFields';
import {useCombinations} from '~hooks/pricing/useCombinations';

export const Combinations = ({onApply}) => {
  const {combinations, remove} = useCombinations();
  const [appliedId, setAppliedId] = useState(null);
  const [isEditing, setEditing] = useState(false);
  const apply = combination => {
    setAppliedId(combination.id);
    onApply(combination);
  };
  return combinations.length > 0 ? (
    <Section
      title="Saved combinations"
      action={{
        label: isEditing ? 'Done' : 'Edit',
        onPress: () => setEditing(!isEditing),
      }}>
      {isEditing ? (
        <Stack gap="xs">
          {combinations.map(each => (
            <Row key={each.id}>
              <Stack grow>
                <ThemedText>{each.name}</ThemedText>
              </Stack>
              <IconButton
                kind="danger"
                icon={Trash}
                label={`Delete ${each.name}`}
                onPress={() => remove(each)}
              />
            </Row>
          ))}
        </Stack>
      ) : (
        <Row wrap gap="sm">
          {combinations.map(each => (
            <Chip
              key={each.id}
              label={each.name}
              selected={each.id === appliedId}
              onPress={() => apply(each)}
            />
          ))}
        </Row>
      )}
    </Section>
  ) : null;
};

const NameSheet = ({choices, onClose}) => {
  const {save} = useCombinations();
  const form = useFields(combinationFields);
  const keep = form.submit(
    async ({name}) => (await save(name, choices)) && onClose(),
  );
  return (
    <Sheet
      title="Save as a combination"
      subtitle="A name that is already in use is updated."
      form={form}
      onClose={onClose}
      footer={<ActionButton label="Save combination" onPress={keep} />}>
      <Field form={form} name="name" autoFocus />
    </Sheet>
  );
};

export const SaveCombination = ({choices}) => {
  const [isNaming, setNaming] = useState(false);
  return (
    <>
      <ActionButton
        kind="second"
        icon={Bookmark}
        label="Save as a combination"
        onPress={() => setNaming(true)}
      />
      {isNaming && (
        <NameSheet choices={choices} onClose={() => setNaming(false)} />
      )}
    </>
  );
};
