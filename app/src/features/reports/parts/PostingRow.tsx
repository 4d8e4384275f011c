import type { Posting } from '@mizan/domain/api/reports';
import { sourceNames } from '@mizan/domain/bookWords';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/routes';
import type { ChipLook } from '../../../ui/Chip';
import { useFormat } from '../../../ui/format';
import { ListRow } from '../../../ui/lists/ListRow';
import { strings as documentStrings } from '../../documents/strings';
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
  const numbered = number === null ? '' : ` ${documentStrings.numbered(format.digits(number))}`;

  function opener(): (() => void) | undefined {
    if (productId) return () => navigate('Product', { id: productId });
    if (partyId && source === 'openingBalance') return () => navigate('Statement', { partyId });
    return openSource(source, refId);
  }

  return (
    <ListRow
      chip={chip}
      title={sourceNames[source] + numbered}
      details={[subject, format.day(date), detail]}
      amount={amount}
      onPress={opener()}
    />
  );
}
