import type { ReactNode } from 'react';
import { useBranchName } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { leftToRight, useFormat } from '../../ui/format';
import { ListRow } from '../../ui/lists/ListRow';
import { LongRowGroup } from '../../ui/lists/LongRowGroup';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { common } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useTransfer } from './queries';
import { strings } from './strings';

export function TransferScreen({ navigation, route }: ScreenProps<'StockTransfer'>): ReactNode {
  const format = useFormat();
  const branchName = useBranchName();

  return (
    <Loaded from={useTransfer(route.params.id)}>
      {(transfer) => (
        <Screen>
          <Card>
            <Fact label={strings.fromBranch} value={branchName(transfer.fromBranchId)} />
            <Fact label={strings.toBranch} value={branchName(transfer.toBranchId)} />
            <Fact label={common.date} value={format.moment(transfer.at)} />
            <Fact label={strings.madeBy} value={transfer.createdByName} />
            <Fact label={common.note} value={transfer.note} />
          </Card>
          <LongRowGroup
            title={strings.products}
            items={transfer.lines}
            renderItem={({ productId, name, sku, qty, unit }, position) => (
              <ListRow
                key={position}
                title={name}
                details={[leftToRight(sku)]}
                end={<Text variant="heading">{`${format.quantity(qty)} ${unit}`}</Text>}
                onPress={() => navigation.navigate('Product', { id: productId })}
              />
            )}
          />
        </Screen>
      )}
    </Loaded>
  );
}
