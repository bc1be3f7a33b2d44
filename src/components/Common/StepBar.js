// Progress through a list of `steps`. Those before `current` are done.
import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {useIsLargeText, useTextScale} from '~context/TextScaleContext';
import {paintOf, radius, space} from '~theme';
import {ThemedIcon} from './ThemedIcon';
import {ThemedText} from './ThemedText';

export const StepBar = ({steps, current}) => {
  const {fill} = paintOf(usePalette());
  // Five large names do not fit across, so only the current one shows.
  const isLarge = useIsLargeText();
  const across = Math.max(28, 18 * useTextScale());
  const stopSize = {width: across, height: across};
  const rail = (isShown, isReached) => (
    <View
      style={[styles.rail, isShown && fill[isReached ? 'selected' : 'border']]}
    />
  );
  return (
    <View
      accessible
      role="img"
      aria-label={
        current < steps.length
          ? `Step ${current + 1} of ${steps.length}: ${steps[current]}`
          : 'Every step is done'
      }
      style={styles.bar}>
      {steps.map((step, index) => {
        const isDone = index < current;
        const isCurrent = index === current;
        const waiting = isCurrent ? fill.accent : fill.neutralTint;
        return (
          <View key={step} style={isLarge ? styles.loose : styles.step}>
            <View style={styles.track}>
              {rail(index > 0, index <= current)}
              <View
                style={[
                  styles.stop,
                  stopSize,
                  isDone ? fill.selected : waiting,
                ]}>
                {isDone ? (
                  <ThemedIcon icon={Check} tone="onSelected" size={16} />
                ) : (
                  <ThemedText
                    variant="tiny"
                    tone={isCurrent ? 'onAccent' : 'neutral'}>
                    {index + 1}
                  </ThemedText>
                )}
              </View>
              {rail(index < steps.length - 1, isDone)}
            </View>
            {(isCurrent || !isLarge) && (
              <ThemedText
                variant="tiny"
                tone={index <= current ? 'text' : 'muted'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit>
                {step}
              </ThemedText>
            )}
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', marginHorizontal: -space.sm},
  step: {flex: 1, gap: space.xs},
  loose: {flexGrow: 1, gap: space.xs},
  track: {flexDirection: 'row', alignItems: 'center'},
  rail: {flex: 1, height: 2},
  stop: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
