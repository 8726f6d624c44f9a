import { PALETTES } from '@/constants/theme';
import type { QrScannerProps } from '@/services/types';
import { StyleSheet, TextInput, View } from 'react-native';

/** Stands in for the camera: type or paste the text of a QR code and press Enter. */
export function QrScanner({ onScan }: QrScannerProps) {
  const palette = PALETTES.dark;
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { justifyContent: 'center', backgroundColor: palette.inset },
      ]}
    >
      <TextInput
        aria-label="QR text"
        placeholder="QR text"
        placeholderTextColor={palette.muted}
        onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
        style={{ padding: 16, textAlign: 'center', color: palette.foreground }}
      />
    </View>
  );
}
