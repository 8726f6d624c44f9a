import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { QrScannerProps } from '../types';

export function QrScanner({ onScan, onPermissionDenied }: QrScannerProps) {
  const [permission] = useCameraPermissions({ get: false, request: true });
  const isDenied = permission?.granted === false;

  useEffect(() => {
    if (isDenied) {
      onPermissionDenied();
    }
  }, [isDenied, onPermissionDenied]);

  return permission?.granted ? (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  ) : null;
}
