import type { ReactNode } from 'react';
import { useBranchName } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { Fact } from '../../ui/Fact';
import { leftToRight, useFormat } from '../../ui/format';
import { ListRow } from '../../ui/lists/ListRow';
import { LongRowGroup } from '../../ui/lists/LongRowGroup';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { common } from '../../ui/strings';
import { TitleCard } from '../../ui/TitleCard';
import { useTransfer } from './queries';
import { strings } from './strings';

export function TransferScreen({ navigation, route }: ScreenProps<'StockTransfer'>): ReactNode {
  const format = useFormat();
  const branchName = useBranchName();

  return (
    <Loaded from={useTransfer(route.params.id)}>
      {(transfer) => (
        <Screen>
          <TitleCard
            title={strings.fromTo(
              branchName(transfer.fromBranchId),
              branchName(transfer.toBranchId),
            )}
            text={transfer.note}
          >
            <Fact label={common.date} value={format.moment(transfer.at)} />
            <Fact label={strings.madeBy} value={transfer.createdByName} />
          </TitleCard>
          <LongRowGroup
            title={strings.products}
            items={transfer.lines}
            renderItem={({ productId, name, sku, qty, unit }, position) => (
              <ListRow
                key={position}
                title={name}
                details={[leftToRight(sku)]}
                quantity={{ value: qty, unit }}
                onPress={() => navigation.navigate('Product', { id: productId })}
              />
            )}
          />
        </Screen>
      )}
    </Loaded>
  );
}
