import type { Product } from '@mizan/domain/api/products';
import { canEditProducts } from '@mizan/domain/permissions';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import type { ChipLook } from '../../ui/Chip';
import { Fact } from '../../ui/Fact';
import { leftToRight, useFormat } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { common } from '../../ui/strings';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { strings as barcodeStrings } from '../barcodes/strings';
import { DeleteOrRestore } from './DeleteOrRestore';
import { ProductStock } from './ProductStock';
import { useProduct } from './queries';
import { strings, taxCategoryNames } from './strings';

export function ProductScreen({ route }: ScreenProps<'Product'>): ReactNode {
  return (
    <Loaded from={useProduct(route.params.id)}>
      {(product) => <ProductDetail product={product} />}
    </Loaded>
  );
}

function ProductDetail({ product }: { product: Product }): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const { user, company } = useProfile();
  useHeaderButton(
    canEditProducts(user) && {
      label: common.edit,
      glyph: Pencil,
      onPress: () => navigation.navigate('ProductEditor', { product }),
    },
  );

  return (
    <Screen>
      <Headline title={product.name} amount={product.price} chip={kindChip(product)} />
      {!product.isService && <ProductStock product={product} />}
      <Card>
        <Fact label={strings.sku} value={leftToRight(product.sku)} />
        <Fact
          label={barcodeStrings.barcode}
          value={product.barcode && leftToRight(product.barcode)}
        />
        <Fact label={strings.unit} value={product.unit} />
        <Fact
          label={strings.cost}
          value={product.cost !== undefined && format.money(product.cost)}
        />
        <Fact
          label={strings.taxCategory}
          value={company.vatRegistered && taxCategoryNames[product.taxCategory]}
        />
        <Fact
          label={strings.reorderLevel}
          value={product.reorderLevel > 0 && format.quantity(product.reorderLevel)}
        />
      </Card>
      {canEditProducts(user) && <DeleteOrRestore product={product} />}
    </Screen>
  );
}

function kindChip({ archived, isService }: Product): ChipLook | undefined {
  if (archived) return { label: strings.archived, tone: 'muted' };
  return isService ? { label: strings.service, tone: 'info' } : undefined;
}
