import type { Product } from '@mizan/domain/api/products';
import { canAdjustStock, canEditProducts } from '@mizan/domain/permissions';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useOwnBranches, useProfile } from '../../data/profile';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card, RowGroup } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { leftToRight, useFormat } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { ListRow } from '../../ui/lists/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { common } from '../../ui/strings';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { stockChip } from './ProductList';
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
  const { user } = useProfile();
  useHeaderButton(
    canEditProducts(user) && {
      label: common.edit,
      glyph: Pencil,
      onPress: () => navigation.navigate('ProductEditor', { product }),
    },
  );

  return (
    <Screen>
      <Headline title={product.name} amount={product.price} />
      {!product.isService && <Stock product={product} />}
      <Card>
        <Fact label={strings.sku} value={leftToRight(product.sku)} />
        <Fact label={strings.unit} value={product.unit} />
        <Fact
          label={strings.cost}
          value={product.cost !== undefined && format.money(product.cost)}
        />
        <Fact label={strings.taxCategory} value={taxCategoryNames[product.taxCategory]} />
        <Fact
          label={strings.reorderLevel}
          value={product.reorderLevel > 0 && format.quantity(product.reorderLevel)}
        />
      </Card>
    </Screen>
  );
}

function Stock({ product }: { product: Product }): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const { user } = useProfile();
  const branches = useOwnBranches();

  return (
    <>
      <RowGroup title={strings.stock}>
        {branches.map(({ id, name }) => (
          <ListRow key={id} title={name} chip={stockChip(product, id, format)} />
        ))}
      </RowGroup>
      {canAdjustStock(user) && (
        <Button
          look="secondary"
          label={strings.adjustStock}
          onPress={() => navigation.navigate('StockAdjustment', { product })}
        />
      )}
    </>
  );
}
