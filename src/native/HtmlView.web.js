// Shows a document's HTML in a frame with scripts disabled. It is empty until `html` is set.
import {StyleSheet, View} from 'react-native';

export const HtmlView = ({html, accessibilityLabel = 'Document'}) => (
  <View style={styles.holder}>
    {html && (
      <iframe
        title={accessibilityLabel}
        sandbox="allow-same-origin"
        srcDoc={html}
        style={filling}
      />
    )}
  </View>
);

const filling = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
};

const styles = StyleSheet.create({holder: {flex: 1}});
