// A field whose value is picked elsewhere: it shows the `text` and opens on a tap.
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {StyleSheet} from 'react-native';
import {sizes, space} from '~theme';
import {ThemedIcon} from '../ThemedIcon';
import {Tappable} from '../Tappable';
import {ThemedText} from '../ThemedText';
import {FieldFrame, useBoxStyle} from './FieldFrame';

export const PickerField = ({
  text,
  placeholder = 'Choose',
  icon = ChevronDown,
  onPress,
  disabled,
  children,
  ...frame
}) => (
  <FieldFrame {...frame}>
    <Tappable
      label={`${frame.label}: ${text || placeholder}`}
      onPress={onPress}
      disabled={disabled}
      style={useBoxStyle(frame)}>
      <ThemedText
        tone={text ? 'text' : 'muted'}
        numberOfLines={2}
        style={styles.text}>
        {text || placeholder}
      </ThemedText>
      <ThemedIcon icon={icon} tone="muted" size={sizes.smallIcon} />
    </Tappable>
    {children}
  </FieldFrame>
);

const styles = StyleSheet.create({
  text: {flex: 1, paddingVertical: space.sm},
});
