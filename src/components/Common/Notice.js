// An inline banner. Unlike a toast, it stays for as long as it is rendered. `actions` are
// `{label, onPress}`.
import {StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {radius, space, tintOf} from '~theme';
import {ActionButton} from './ActionButton';
import {ThemedIcon} from './ThemedIcon';
import {Row, Stack} from './Layout';
import {toneIcons} from './ToastHost';
import {ThemedText} from './ThemedText';

export const Notice = ({tone = 'info', icon, title, text, actions = []}) => {
  const buttons = actions.filter(Boolean);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, {backgroundColor: tintOf(usePalette(), tone)}]}>
      <Row top>
        <ThemedIcon icon={icon ?? toneIcons[tone]} tone={tone} />
        <Stack grow gap="xs">
          {title ? (
            <ThemedText variant="strong" tone={tone}>
              {title}
            </ThemedText>
          ) : null}
          {text ? <ThemedText variant="small">{text}</ThemedText> : null}
        </Stack>
      </Row>
      {buttons.length > 0 && (
        <Row wrap gap="sm">
          {buttons.map(action => (
            <ActionButton
              key={action.label}
              kind="second"
              compact
              grow
              {...action}
            />
          ))}
        </Row>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {padding: space.md, gap: space.md, borderRadius: radius.card},
});
