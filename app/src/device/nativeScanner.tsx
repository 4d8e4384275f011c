import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import type { Scanner, ViewfinderProps } from './Scanner';

// No QR: on a package it is a link, and would be read in place of the barcode beside it.
const settings: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14'],
};

function Viewfinder({ onCode }: ViewfinderProps): ReactNode {
  return (
    <CameraView
      barcodeScannerSettings={settings}
      onBarcodeScanned={({ data }) => onCode(data)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeScanner: Scanner = {
  askPermission: async () => void (await Camera.requestCameraPermissionsAsync()),
  isAllowed: async () => (await Camera.getCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
  Viewfinder,
};
