// A sheet of things to do: `items` are `{label, subtitle, icon, danger, onPress}`, and false ones are skipped.
import {StyleSheet, View} from 'react-native';
import {space} from '~theme';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

export const MenuSheet = ({items, onClose, ...rest}) => (
  <Sheet onClose={onClose} {...rest}>
    <View style={styles.rows}>
      {items.filter(Boolean).map(({label, danger, onPress, ...row}) => (
        <ListRow
          key={label}
          title={label}
          tone={danger ? 'error' : 'info'}
          chevron={false}
          onPress={() => {
            onClose();
            onPress();
          }}
          {...row}
        />
      ))}
    </View>
  </Sheet>
);

const styles = StyleSheet.create({rows: {marginHorizontal: -space.lg}});
