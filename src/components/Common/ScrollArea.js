// A scrolling body that lets a field inside it ask to be brought into view.
import {createContext, useCallback, useContext, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {space} from '~theme';

const RevealContext = createContext(null);

export const useReveal = () => useContext(RevealContext);

export const ScrollArea = ({contentStyle, children, ...rest}) => {
  const scroller = useRef(null);
  const content = useRef(null);
  const reveal = useCallback(
    view =>
      view.measureLayout(content.current, (_, top) =>
        scroller.current?.scrollTo({y: Math.max(0, top - space.xl)}),
      ),
    [],
  );
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...rest}>
      <View ref={content} collapsable={false} style={contentStyle}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
};
