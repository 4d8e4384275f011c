import type { ReactNode } from 'react';
import { useBranchName } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { Screen } from '../../ui/Screen';
import { common } from '../../ui/strings';
import { TitleCard } from '../../ui/TitleCard';
import { strings } from './strings';

/** An adjustment is one stock move, which never changes, so the move holds all that there is. */
export function PostedAdjustmentScreen({ route }: ScreenProps<'PostedAdjustment'>): ReactNode {
  const { product, move } = route.params;
  const format = useFormat();
  const branchName = useBranchName();

  return (
    <Screen>
      <TitleCard title={product.name}>
        <Fact
          label={move.qty > 0 ? strings.increase : strings.decrease}
          value={`${format.quantity(Math.abs(move.qty))} ${product.unit}`}
        />
        <Fact
          label={strings.cost}
          value={move.value !== undefined && format.money(Math.abs(move.value))}
        />
        <Fact label={strings.reason} value={move.note} />
        <Fact label={common.branch} value={branchName(move.branchId)} />
        <Fact label={common.date} value={format.moment(move.at)} />
        <Fact label={strings.adjustedBy} value={move.userName} />
      </TitleCard>
      {move.isOpening && <Banner tone="info" text={strings.openingHint} />}
    </Screen>
  );
}
