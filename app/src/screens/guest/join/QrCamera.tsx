import { Camera, CameraView } from 'expo-camera';
import { useEffect, useState } from 'react';
import { layout } from '../../../components/layout';
import { Loading } from '../../../components/States';
import { prepareQrReader } from '../../../platform/qr-reader';

interface Props {
  onRead: (text: string) => void;
  /** The camera was denied, or there is none. Keep it stable. */
  onUnavailable: () => void;
}

async function openCamera(): Promise<boolean> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  if (granted) await prepareQrReader();
  return granted;
}

export function QrCamera({ onRead, onUnavailable }: Props) {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    openCamera().then(
      (granted) => (granted ? setReady(true) : onUnavailable()),
      onUnavailable,
    );
  }, [onUnavailable]);

  if (!ready) return <Loading />;
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onRead(data)}
      onMountError={onUnavailable}
      style={layout.fill}
    />
  );
}
