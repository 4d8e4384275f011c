import type { Posting } from '@mizan/domain/api/reports';
import { postingName } from '@mizan/domain/bookWords';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/routes';
import type { ChipLook } from '../../../ui/Chip';
import { useFormat } from '../../../ui/format';
import { ListRow } from '../../../ui/lists/ListRow';
import { withNumber } from '../../../ui/recordTitle';
import { useOpenSource } from './useOpenSource';

interface Props {
  posting: Posting;
  chip?: ChipLook;
  detail?: string;
}

export function PostingRow({ posting, chip, detail }: Props): ReactNode {
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const openSource = useOpenSource();
  const { source, refId, number, subject, productId, partyId, date, amount } = posting;

  function opener(): (() => void) | undefined {
    if (productId) return () => navigate('Product', { id: productId });
    if (partyId && source === 'openingBalance') return () => navigate('Statement', { partyId });
    return openSource(source, refId);
  }

  return (
    <ListRow
      chip={chip}
      title={withNumber(postingName(posting), number, format)}
      details={[format.day(date), detail, subject]}
      amount={amount}
      onPress={opener()}
    />
  );
}
