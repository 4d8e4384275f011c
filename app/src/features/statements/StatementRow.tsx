import type { PartyKind } from '@mizan/domain/api/parties';
import type { StatementLine } from '@mizan/domain/api/statements';
import type { ReactNode } from 'react';
import { openRecord } from '../../navigation/openRecord';
import { useAppNavigation } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { ListRow } from '../../ui/lists/ListRow';
import { statementLineTitle } from '../../ui/recordTitle';
import { Text } from '../../ui/Text';
import { refTypeOf } from '../documents/Settlements';
import { balanceText } from '../parties/balanceChip';
import { strings } from './strings';

export function StatementRow({ line, kind }: { line: StatementLine; kind: PartyKind }): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const record = line.reverses ?? line;
  const refType = refTypeOf[record.kind];

  return (
    <ListRow
      title={statementLineTitle(line, format)}
      details={[format.day(line.date)]}
      amount={line.amount}
      end={
        <Text variant="caption" color="muted">
          {strings.balanceAfter(balanceText(kind, line.balance, format))}
        </Text>
      }
      onPress={refType && (() => openRecord(navigation, refType, record.id))}
    />
  );
}
