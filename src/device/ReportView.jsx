import { WebView } from 'react-native-webview';

// An address outside the whitelist would open in the browser, so all are let
// through to the check that refuses them.
const EVERY_ORIGIN = ['*'];
const isTheReport = ({ url }) => url === 'about:blank';

// iOS would turn VINs and barcodes into telephone links.
const NO_DETECTORS = ['none'];

export default function ReportView({ html, accessibilityLabel }) {
  return (
    <WebView
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isTheReport}
      dataDetectorTypes={NO_DETECTORS}
      // The page is a picture of paper: it is enlarged by pinching, not by the font setting.
      textZoom={100}
    />
  );
}
