// Home's row of shortcuts to the lists and tools.
import {useNavigation} from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import Hammer from 'lucide-react-native/icons/hammer';
import Layers from 'lucide-react-native/icons/layers';
import Users from 'lucide-react-native/icons/users';
import {StyleSheet} from 'react-native';
import {Card, IconTile, Tappable, ThemedText} from '~components/Common';
import {space} from '~theme';

const ICONS = {
  Calculators: Calculator,
  Materials: Layers,
  Customers: Users,
  Jobs: Hammer,
};

export const Shortcuts = () => {
  const navigation = useNavigation();
  return (
    <Card style={styles.line}>
      {Object.entries(ICONS).map(([name, icon]) => (
        <Tappable
          key={name}
          label={name}
          onPress={() => navigation.navigate(name)}
          style={styles.shortcut}>
          <IconTile icon={icon} size={44} />
          <ThemedText variant="tiny">{name}</ThemedText>
        </Tappable>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: space.xs},
  shortcut: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
  },
});
