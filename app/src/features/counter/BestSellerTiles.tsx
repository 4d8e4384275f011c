import type { Product } from '@mizan/domain/api/products';
import { sumOf } from '@mizan/domain/money';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormat } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useTextScale } from '../../ui/useTextScale';
import type { ShortcutsProps } from '../documents/LinesEditor';
import { useBestSellers } from './queries';
import { strings } from './strings';

const WIDEST_TILE = 180;

/** Two rows, filled a column at a time, so that the very best need no scrolling. */
export function BestSellerTiles({ branchId, lines, onAdd }: ShortcutsProps): ReactNode {
  const products = useBestSellers(branchId);
  if (products.length === 0) return null;
  const columns = products.flatMap((_product, index) =>
    index % 2 === 0 ? [products.slice(index, index + 2)] : [],
  );

  return (
    <ScrollView
      horizontal
      aria-label={strings.bestSellers}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.columns}
    >
      {columns.map((column, index) => (
        <Column key={index} gap="sm">
          {column.map((product) => (
            <Tile
              key={product.id}
              product={product}
              qty={sumOf(lines, (line) => (line.productId === product.id && line.qty) || 0)}
              onPress={() => onAdd(product)}
            />
          ))}
        </Column>
      ))}
    </ScrollView>
  );
}

interface TileProps {
  product: Product;
  /** How much of it the sale has so far. */
  qty: number;
  onPress(): void;
}

function Tile({ product, qty, onPress }: TileProps): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const maxWidth = WIDEST_TILE * useTextScale();
  return (
    <Tappable
      aria-label={strings.add(product.name)}
      aria-valuetext={qty > 0 ? strings.inSale(format.quantity(qty)) : format.money(product.price)}
      onPress={onPress}
      style={[
        styles.tile,
        { maxWidth, backgroundColor: qty > 0 ? colors.accentSoft : colors.surface },
      ]}
    >
      <Text variant="label" numberOfLines={1}>
        {product.name}
      </Text>
      <Row gap="xs" style={styles.figures}>
        <Text variant="tag" color="muted">
          {format.amount(product.price)}
        </Text>
        {qty > 0 && <Text variant="tag" color="accent">{`× ${format.quantity(qty)}`}</Text>}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg },
  columns: { gap: space.sm, paddingHorizontal: space.lg },
  tile: {
    minWidth: 112,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  figures: { justifyContent: 'space-between' },
});
