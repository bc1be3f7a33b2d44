// The top of an example quote, which opens to show all of it.
import {StyleSheet, View} from 'react-native';
import {ActionButton, Card, Sheet} from '~components/Common';
import {HtmlView} from '~native/HtmlView';

export const LivePreview = ({html, isOpen, setIsOpen}) => (
  <>
    <Card rows>
      <View style={styles.window}>
        <HtmlView html={html} accessibilityLabel="Preview of your branding" />
      </View>
      <ActionButton
        kind="quiet"
        label="See the whole example"
        onPress={() => setIsOpen(true)}
      />
    </Card>
    <Sheet
      visible={isOpen}
      title="Example quote"
      scroll={false}
      onClose={() => setIsOpen(false)}>
      <HtmlView html={html} accessibilityLabel="Example quote" />
    </Sheet>
  </>
);

const styles = StyleSheet.create({
  // A drag across it scrolls the form, and not the document.
  window: {aspectRatio: 1.55, pointerEvents: 'none'},
});
