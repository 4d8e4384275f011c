import type { EInvoicingStatus } from '@mizan/domain/api/eInvoicing';
import { limits } from '@mizan/domain/limits';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Files from 'lucide-react-native/icons/files';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { ListRow } from '../../ui/lists/ListRow';
import { Text } from '../../ui/Text';
import { stateChips, strings } from './strings';

const rows = [
  { state: 'rejected', glyph: CircleX },
  { state: 'waiting', glyph: Clock },
  { state: 'warned', glyph: TriangleAlert },
] as const;

export function StateCounts({ counts }: Pick<EInvoicingStatus, 'counts'>): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <RowGroup title={strings.documents}>
      {rows.map(({ state, glyph }) => (
        <ListRow
          key={state}
          glyph={glyph}
          tone={counts[state] > 0 ? stateChips[state].tone : 'muted'}
          title={stateChips[state].label}
          end={<Count count={counts[state]} />}
          onPress={() => navigate('EInvoices', { state })}
        />
      ))}
      <ListRow
        glyph={Files}
        title={strings.allDocuments}
        onPress={() => navigate('EInvoices', {})}
      />
    </RowGroup>
  );
}

function Count({ count }: { count: number }): ReactNode {
  const numeral = useFormat().digits(count);
  if (count === 0) {
    return (
      <Text variant="caption" color="muted">
        {strings.none}
      </Text>
    );
  }
  return (
    <Text variant="strong">{count < limits.eInvoiceCount ? numeral : strings.orMore(numeral)}</Text>
  );
}
