// A scrolling body that lets a field inside it ask to be brought into view.
// `head` and `foot` scroll with it, outside its padding.
import {createContext, useCallback, useContext, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from '~theme';

const RevealContext = createContext(null);

export const useReveal = () => useContext(RevealContext);

export const ScrollArea = ({contentStyle, head, foot, children, ...rest}) => {
  const scroller = useRef(null);
  const reveal = useCallback(
    view =>
      view.measureLayout(scroller.current.getInnerViewRef(), (_, top) =>
        scroller.current?.scrollTo({y: Math.max(0, top - space.xl)}),
      ),
    [],
  );
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={foot && styles.grow}
      {...rest}>
      {head}
      <View style={[contentStyle, foot && styles.grow]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
      {foot}
    </ScrollView>
  );
};

const styles = StyleSheet.create({grow: {flexGrow: 1}});
