import type { Party, PartyKind } from '@mizan/domain/api/parties';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { EmptyStateProps } from '../../ui/EmptyState';
import { leftToRight } from '../../ui/format';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { ListRow } from '../../ui/lists/ListRow';
import { balanceChip } from './balanceChip';
import { useParties } from './queries';
import { strings, wordsOfKind } from './strings';

interface Props {
  kind: PartyKind;
  onPress(party: Party): void;
  header?: ReactElement;
  nextStep?: EmptyStateProps['nextStep'];
}

export function PartyList({ kind, onPress, header, nextStep }: Props): ReactNode {
  const [search, setSearch] = useState('');
  const words = wordsOfKind[kind];

  return (
    <List
      from={useParties(kind, search)}
      controls={
        <ListControls search={{ label: strings.search, value: search, onChange: setSearch }} />
      }
      header={header}
      isFiltered={search !== ''}
      empty={{ glyph: Users, title: words.empty, hint: words.emptyHint, nextStep }}
      renderItem={(party) => (
        <ListRow
          title={party.name}
          details={[party.phone && leftToRight(party.phone)]}
          amount={Math.abs(party.balance)}
          chip={balanceChip(party)}
          onPress={() => onPress(party)}
        />
      )}
    />
  );
}
