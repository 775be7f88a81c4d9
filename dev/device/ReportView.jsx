import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SEALED = `<meta http-equiv="Content-Security-Policy" content="default-src data:; style-src 'unsafe-inline'; script-src 'none'">`;
const VIEWPORT_WIDTH = /name="viewport"\s+content="width=(\d+)/;

// A frame ignores the viewport tag that a phone's web view obeys, so it is scaled here.
export default function ReportView({ html, accessibilityLabel }) {
  const [room, setRoom] = useState(null);
  const pageWidth = Number(VIEWPORT_WIDTH.exec(html)?.[1] ?? room?.width);
  const scale = room?.width / pageWidth;

  return (
    <View
      style={styles.room}
      onLayout={event => setRoom(event.nativeEvent.layout)}
    >
      {scale > 0 && (
        <iframe
          className="report-view"
          title={accessibilityLabel}
          srcDoc={SEALED + html}
          width={pageWidth}
          height={room.height / scale}
          style={{ scale }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ room: { flex: 1, overflow: 'hidden' } });
