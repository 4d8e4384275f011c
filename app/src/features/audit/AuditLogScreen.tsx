import type { AuditEntry } from '@mizan/domain/api/audit';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { openRecord } from '../../navigation/openRecord';
import { recordGlyph } from '../../navigation/recordGlyph';
import { useAppNavigation } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { List } from '../../ui/lists/List';
import { TimelineRow } from '../../ui/lists/TimelineRow';
import { common } from '../../ui/strings';
import { describeAction } from './describeAction';
import { useAuditLog } from './queries';
import { strings } from './strings';

export function AuditLogScreen(): ReactNode {
  return (
    <List
      from={useAuditLog()}
      empty={{ glyph: ScrollText, title: strings.empty, hint: strings.emptyHint }}
      renderItem={(entry) => <AuditRow entry={entry} />}
    />
  );
}

function AuditRow({ entry }: { entry: AuditEntry }): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const { name, number, amount, refId } = entry;
  const { title = strings.otherChange, refType, isGone } = describeAction(entry);
  const amountText = refType === 'product' ? strings.atPrice : strings.forAmount;
  const facts = [
    number !== undefined && common.numbered(format.digits(number)),
    name,
    amount !== undefined && amountText(format.money(amount)),
    strings.by(entry.userName),
  ];

  return (
    <TimelineRow
      glyph={refType ? recordGlyph(refType) : ScrollText}
      title={title}
      body={facts.filter(Boolean).join('، ')}
      at={entry.at}
      onPress={
        refType && refId && !isGone ? () => openRecord(navigation, refType, refId) : undefined
      }
    />
  );
}
