// A line's other actions. All except Remove save what was typed first.
import {useNavigation} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Grid from 'lucide-react-native/icons/grid-2x2';
import Trash from 'lucide-react-native/icons/trash-2';
import {ActionButton, ButtonRow, Stack} from '~components/Common';

export const LineActions = ({entry, editor, base, saveThen, onClose}) => {
  const {line} = entry;
  const navigation = useNavigation();
  const remove = () => {
    onClose();
    editor.remove(line, base);
  };
  return (
    <Stack gap="sm">
      {editor.zonesBehind(entry).map(({label, params}) => (
        <ActionButton
          key={`${params.areaId} ${params.zoneId}`}
          compact
          kind="second"
          icon={Grid}
          label={`Change the choices for ${label}`}
          onPress={saveThen(() => navigation.navigate('PriceArea', params))}
        />
      ))}
      <ButtonRow>
        <ActionButton
          grow
          compact
          kind="second"
          icon={Copy}
          label="Duplicate"
          onPress={saveThen(changed => editor.duplicate({...line, ...changed}))}
        />
        <ActionButton
          grow
          compact
          kind="danger"
          icon={Trash}
          label="Remove"
          onPress={remove}
        />
      </ButtonRow>
    </Stack>
  );
};
