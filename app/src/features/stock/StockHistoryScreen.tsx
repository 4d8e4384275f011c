import type { RefType } from '@mizan/domain/api/notifications';
import type { Product } from '@mizan/domain/api/products';
import type { MoveSource, StockMove } from '@mizan/domain/api/stock';
import { useAtomValue } from 'jotai';
import Boxes from 'lucide-react-native/icons/boxes';
import type { ReactNode } from 'react';
import { branchFilterAtom } from '../../data/atoms';
import { useBranchName, useProfile } from '../../data/profile';
import { openRecord } from '../../navigation/openRecord';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { ListRow } from '../../ui/lists/ListRow';
import { withNumber } from '../../ui/recordTitle';
import { recordKindNames } from '../../ui/strings';
import { useMoves } from './queries';
import { moveNames, strings } from './strings';

const sourceNames = { ...recordKindNames, ...moveNames };

const refTypeOf: Partial<Record<MoveSource, RefType>> = {
  invoice: 'invoice',
  creditNote: 'creditNote',
  bill: 'bill',
  supplierReturn: 'supplierReturn',
  stockCount: 'stockCount',
  transfer: 'stockTransfer',
};

export function StockHistoryScreen({ route }: ScreenProps<'StockHistory'>): ReactNode {
  const { product } = route.params;
  const branchId = useAtomValue(branchFilterAtom);
  return (
    <List
      from={useMoves(product.id, { branchId })}
      controls={
        <ListControls>
          <BranchFilter />
        </ListControls>
      }
      empty={{ glyph: Boxes, title: strings.noMoves, hint: strings.noMovesHint }}
      renderItem={(move) => <MoveRow move={move} product={product} />}
    />
  );
}

function MoveRow({ move, product }: { move: StockMove; product: Product }): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const branchName = useBranchName();
  const hasBranches = useProfile().branches.length > 1;
  const { source, number, value = 0 } = move;
  const name = sourceNames[source] ?? strings.adjustment;
  const refType = refTypeOf[source];

  function open(): void {
    if (refType) openRecord(navigation, refType, move.refId);
    else navigation.navigate('PostedAdjustment', { product, move });
  }

  return (
    <ListRow
      title={withNumber(name, number, format)}
      details={[
        move.note,
        format.day(move.date),
        hasBranches && branchName(move.branchId),
        value !== 0 && strings.atCost(format.amount(Math.abs(value))),
        move.userName,
      ]}
      quantity={{ value: Math.abs(move.qty), unit: product.unit }}
      chip={
        move.qty > 0
          ? { label: strings.cameIn, tone: 'accent' }
          : { label: strings.wentOut, tone: 'muted' }
      }
      onPress={open}
    />
  );
}
