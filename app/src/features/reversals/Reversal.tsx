import type { Reversible } from '@mizan/domain/api/reversals';
import { canReverse } from '@mizan/domain/permissions';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import { useAppNavigation, type Routes } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useFormat } from '../../ui/format';
import { strings, wordsOf } from './strings';

export function ReversedBanner({ record }: { record: Reversible }): ReactNode {
  const format = useFormat();
  const { reversedOn, reversalReason } = record;
  if (!reversedOn || !reversalReason) return null;
  return <Banner tone="danger" text={strings.reversedOn(format.day(reversedOn), reversalReason)} />;
}

export function ReverseButton(params: Routes['Reversal']): ReactNode {
  const { navigate } = useAppNavigation();
  if (!canReverse(useProfile().user)) return null;
  return (
    <Button
      look="danger"
      label={wordsOf[params.of].reverse}
      onPress={() => navigate('Reversal', params)}
    />
  );
}
