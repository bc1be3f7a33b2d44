// A box to sign in with a finger. Its value is a path, or null until it is signed.
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {ActionButton, FieldFrame, usePalette} from '~components/Common';
import {extendedSignature, SIGNATURE_BOX} from '~core/quotes';
import {inThisFrame} from '~patches/inThisFrame';
import {ownTouches} from '~patches/ownTouches';
import {radius, space} from '~theme';
import {SignatureInk} from './Signature';

export const SignaturePad = ({value, onChange, onDrawing, ...frame}) => {
  const palette = usePalette();
  const scale = useRef(1);
  // Touches can come faster than renders, so the growing path is not state alone.
  const path = useRef(value ?? '');
  const [shown, setShown] = useState(path.current);

  const show = next => {
    path.current = next;
    setShown(next);
  };
  const draw =
    isNewStroke =>
    ({x, y}) => {
      const point = {x: x * scale.current, y: y * scale.current};
      show(extendedSignature(path.current, point, isNewStroke));
    };
  const pen = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .withTestId('signature')
    .onBegin(touch => {
      onDrawing(true);
      draw(true)(touch);
    })
    .onUpdate(inThisFrame(draw(false)))
    .onFinalize(() => {
      onDrawing(false);
      onChange(path.current);
    });
  const clear = () => {
    show('');
    onChange(null);
  };

  return (
    <FieldFrame {...frame}>
      <GestureDetector gesture={pen}>
        <View
          ref={ownTouches}
          accessible
          role="img"
          aria-label={value ? 'Signature box, signed' : 'Signature box'}
          collapsable={false}
          onLayout={({nativeEvent: {layout}}) => {
            scale.current = SIGNATURE_BOX.width / layout.width;
          }}
          style={[
            styles.pad,
            {
              backgroundColor: palette.paper,
              borderColor: frame.problem ? palette.error : palette.outline,
            },
          ]}>
          <View style={[styles.rule, {backgroundColor: palette.outline}]} />
          <SignatureInk path={shown} />
        </View>
      </GestureDetector>
      <ActionButton
        kind="quiet"
        label="Clear signature"
        disabled={!value}
        onPress={clear}
        style={styles.clear}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  pad: {
    aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height,
    borderWidth: 1,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  rule: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    bottom: '22%',
    height: StyleSheet.hairlineWidth,
  },
  clear: {alignSelf: 'flex-end'},
});
