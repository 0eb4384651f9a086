import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewerProps } from '../types';

const FIT_WIDTH = 0;

export function NativePdfViewer({ uri, accessibilityLabel, onError }: PdfViewerProps) {
  return (
    <View accessibilityLabel={accessibilityLabel} style={styles.viewer}>
      <Pdf
        source={{ uri }}
        fitPolicy={FIT_WIDTH}
        trustAllCerts={false}
        onError={(error) => onError(error instanceof Error ? error : new Error(String(error)))}
        style={styles.viewer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'transparent' },
});
