// One sentence above the tools: a hint, or something to know, with what to do about it.
import {StyleSheet, View} from 'react-native';
import {ActionButton, usePalette, Words} from '~components/Common';
import {radius, sizes, space, tintOf} from '~theme';

export const Remark = ({tone, text, actions = []}) => {
  const palette = usePalette();
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.remark, tone && {backgroundColor: tintOf(palette, tone)}]}>
      <Words
        variant="small"
        tone={tone ?? 'muted'}
        align={tone ? 'left' : 'center'}
        style={styles.text}>
        {text}
      </Words>
      {actions.map(action => (
        <ActionButton key={action.label} kind="second" compact {...action} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  remark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.target,
    marginHorizontal: space.xs,
    marginBottom: space.xs,
    padding: space.xs,
    borderRadius: radius.control,
  },
  text: {flex: 1, paddingHorizontal: space.sm},
});
