import { Camera, CameraType } from 'react-native-camera-kit';
import type { BarcodeCameraProps } from '../componentProps';

/** The library throttles by time, not by code; its default of 2 s would skip the next item. */
const SCAN_INTERVAL_MS = 200;

/** Packaging often carries an advertising QR code beside its barcode. */
const WEB_ADDRESS_PATTERN = /^(https?:\/\/|www\.)/i;

export function NativeBarcodeCamera({ onScan, isTorchOn, style }: BarcodeCameraProps) {
  return (
    <Camera
      style={style}
      cameraType={CameraType.Back}
      resizeMode="cover"
      torchMode={isTorchOn ? 'on' : 'off'}
      scanBarcode
      showFrame={false}
      scanThrottleDelay={SCAN_INTERVAL_MS}
      // The library sets these defaults by mutating its props, which React may have frozen.
      zoom={-1}
      maxZoom={-1}
      allowedBarcodeTypes={[
        'ean-13',
        'ean-8',
        'upc-a',
        'upc-e',
        'code-128',
        'code-39',
        'code-93',
        'codabar',
        'itf',
        'itf-14',
        'interleaved-2of5',
        'qr',
        'data-matrix',
      ]}
      onReadCode={({ nativeEvent: { codeStringValue: code } }) => {
        // Android reports no text for a code with binary content.
        if (code && !WEB_ADDRESS_PATTERN.test(code)) onScan(code);
      }}
    />
  );
}
