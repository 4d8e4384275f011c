import type { Product } from '@mizan/domain/api/products';
import { canEditProducts } from '@mizan/domain/permissions';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import type { ProductGroup } from '../../data/replica/products';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { common } from '../../ui/strings';
import { CameraButton } from '../barcodes/CameraButton';
import { CameraSheet } from '../barcodes/CameraSheet';
import { CodeInput } from '../barcodes/CodeInput';
import { strings as barcodeStrings } from '../barcodes/strings';
import { useScanning, type AddOne } from '../barcodes/useScanning';
import { ProductPicker } from './ProductPicker';
import { strings } from './strings';

interface Props {
  branchId: string;
  group?: ProductGroup;
  priceOf?: (product: Product) => number | undefined;
  onScan: AddOne;
  onPick(product: Product): void;
}

/** The three ways to add a product: a scanner that types, the camera and the list. */
export function ProductAdder({ branchId, group, priceOf, onScan, onPick }: Props): ReactNode {
  const navigation = useAppNavigation();
  const { user } = useProfile();
  const { scan, added, miss, forget } = useScanning(onScan);
  const [sheet, setSheet] = useState<'camera' | 'list'>();
  const close = (): void => setSheet(undefined);
  const barcode = miss?.unknownCode;
  const failure = miss && <Banner tone="danger" text={miss.text} onClose={forget} />;

  function open(next: typeof sheet): void {
    forget();
    setSheet(next);
  }

  function addUnknown(): void {
    forget();
    navigation.push('ProductEditor', { initial: { barcode } });
  }

  return (
    <Column gap="sm">
      <Row gap="sm">
        <CodeInput
          isPaused={sheet !== undefined}
          onCode={scan}
          end={<CameraButton onOpen={() => open('camera')} />}
        />
        <Button look="secondary" label={strings.add} onPress={() => open('list')} />
      </Row>
      {!sheet && failure}
      {barcode && canEditProducts(user) && (
        <Button look="plain" glyph={Plus} label={barcodeStrings.addProduct} onPress={addUnknown} />
      )}
      {sheet === 'list' && (
        <ProductPicker
          branchId={branchId}
          group={group}
          priceOf={priceOf}
          onPick={onPick}
          onClose={close}
        />
      )}
      {sheet === 'camera' && (
        <CameraSheet onScan={scan} onClose={close}>
          {failure}
          {added && <Banner tone="accent" glyph={CircleCheck} text={added} />}
          <Button label={common.done} onPress={close} />
        </CameraSheet>
      )}
    </Column>
  );
}
