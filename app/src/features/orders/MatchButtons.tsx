import type { Order, OrderLine } from '@mizan/domain/api/orders';
import { canEditProducts } from '@mizan/domain/permissions';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { space } from '../../ui/tokens';
import { useAction } from '../../ui/useAction';
import { ProductPicker } from '../products/ProductPicker';
import { useMatchProduct } from './queries';
import { strings } from './strings';

interface Props {
  order: Order;
  line: OrderLine;
  position: number;
}

/** For a line whose SKU no product has: pick one of ours, or make it. */
export function MatchButtons({ order, line, position }: Props): ReactNode {
  const navigation = useAppNavigation();
  const { user, company } = useProfile();
  const matchProduct = useMatchProduct(order.id);
  const { run, isBusy, failure } = useAction();
  const [isPicking, setIsPicking] = useState(false);

  function create(): void {
    const { sku, name, isShipping } = line;
    const price = order.pricesIncludeVat === company.pricesIncludeVat ? line.price : undefined;
    navigation.navigate('ProductEditor', {
      initial: { sku, name: name ?? '', price, isService: isShipping },
    });
  }

  return (
    <Column gap="sm" style={styles.buttons}>
      {failure && <Banner tone="danger" text={failure} />}
      <Row gap="sm" wraps>
        <Button
          look="secondary"
          label={line.product ? strings.changeMatch : strings.match}
          isBusy={isBusy}
          onPress={() => setIsPicking(true)}
        />
        {!line.product && canEditProducts(user) && (
          <Button look="plain" label={strings.create} onPress={create} />
        )}
      </Row>
      {isPicking && (
        <ProductPicker
          branchId={order.branchId}
          onPick={({ id }) => run(() => matchProduct({ position, productId: id }))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
