import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useDevice } from '../../data/phone';
import { IconButton } from '../../ui/Button';
import { CameraSheet } from './CameraSheet';
import { strings } from './strings';

/** Asks for the camera before opening, so that the sheet knows the answer. */
export function CameraButton({ onOpen }: { onOpen(): void }): ReactNode {
  const { scanner } = useDevice();

  async function open(): Promise<void> {
    Keyboard.dismiss();
    await scanner.askPermission();
    onOpen();
  }

  return <IconButton label={strings.withCamera} glyph={ScanBarcode} onPress={open} />;
}

/** Opens the camera, and closes it on the first code. */
export function ScanOnceButton({ onScan }: { onScan(code: string): void }): ReactNode {
  const device = useDevice();
  const [isOpen, setIsOpen] = useState(false);

  function take(code: string): void {
    setIsOpen(false);
    device.signalSuccess();
    onScan(code);
  }

  return (
    <>
      <CameraButton onOpen={() => setIsOpen(true)} />
      {isOpen && <CameraSheet onScan={take} onClose={() => setIsOpen(false)} />}
    </>
  );
}
