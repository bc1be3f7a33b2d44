// One of `options`, `{value, label, subtitle}`, chosen in a sheet. A long list
// gains a search box, and `action`, `{label, icon, onPress}`, offers a way to add to it.
import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '~theme';
import {ActionButton} from '../ActionButton';
import {ThemedIcon} from '../ThemedIcon';
import {ListRow} from '../ListRow';
import {SearchBox} from '../SearchBox';
import {Sheet} from '../Sheet';
import {ThemedText} from '../ThemedText';
import {PickerField} from './PickerField';

const SHORT_LIST = 8;

export const ChoiceSheet = ({
  title,
  options,
  value,
  onChange,
  action,
  onClose,
}) => {
  const [query, setQuery] = useState('');
  const sought = query.trim().toLowerCase();
  const found = options.filter(({label}) =>
    label.toLowerCase().includes(sought),
  );
  const closing = act => () => {
    onClose();
    act();
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        action && (
          <ActionButton
            kind="second"
            {...action}
            onPress={closing(action.onPress)}
          />
        )
      }>
      {options.length > SHORT_LIST && (
        <SearchBox label="Search" value={query} onChange={setQuery} />
      )}
      {found.length === 0 && (
        <ThemedText tone="muted">Nothing to choose.</ThemedText>
      )}
      <View role="radiogroup" aria-label={title} style={styles.rows}>
        {found.map(option => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.subtitle}
            chevron={false}
            trailing={
              option.value === value && (
                <ThemedIcon icon={Check} tone="success" />
              )
            }
            onPress={closing(() => onChange(option.value))}
          />
        ))}
      </View>
    </Sheet>
  );
};

export const ChoiceField = ({options, value, onChange, action, ...field}) => {
  const [isOpen, setOpen] = useState(false);
  return (
    <PickerField
      text={options.find(option => option.value === value)?.label}
      onPress={() => setOpen(true)}
      {...field}>
      {isOpen && (
        <ChoiceSheet
          title={field.label}
          onClose={() => setOpen(false)}
          {...{options, value, onChange, action}}
        />
      )}
    </PickerField>
  );
};

const styles = StyleSheet.create({rows: {marginHorizontal: -space.lg}});
