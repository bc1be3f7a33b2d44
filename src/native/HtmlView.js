// Shows a document's HTML with scripts and links disabled. It renders nothing until `html` is set.
import {WebView} from 'react-native-webview';

export const HtmlView = ({html, accessibilityLabel = 'Document'}) =>
  html && (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{html}}
      javaScriptEnabled={false}
      // Allow every origin here and block them below. Any origin not listed would open in
      // the system browser.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({url}) => url.startsWith('about:')}
      setSupportMultipleWindows={false}
      setBuiltInZoomControls
      // A preview must break its lines where the PDF does.
      textZoom={100}
    />
  );
