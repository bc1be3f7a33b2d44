// Shows a document's HTML with scripts off, once there is some. Its links go nowhere.
import {WebView} from 'react-native-webview';

export const HtmlView = ({html, accessibilityLabel = 'Document'}) =>
  html && (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{html}}
      javaScriptEnabled={false}
      // An origin outside this list would be handed to the system's browser unasked.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({url}) => url.startsWith('about:')}
      setSupportMultipleWindows={false}
      setBuiltInZoomControls
      // A preview must break its lines where the PDF does.
      textZoom={100}
    />
  );
