import type { Party, PartyKind } from '@mizan/domain/api/parties';
import Archive from 'lucide-react-native/icons/archive';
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
  isArchived?: boolean;
  filters?: ReactNode;
  header?: ReactElement;
  nextStep?: EmptyStateProps['nextStep'];
}

const emptyArchive = {
  glyph: Archive,
  title: strings.emptyArchive,
  hint: strings.emptyArchiveHint,
};

export function PartyList(props: Props): ReactNode {
  const { kind, onPress, isArchived, filters, header, nextStep } = props;
  const [search, setSearch] = useState('');
  const words = wordsOfKind[kind];

  return (
    <List
      from={useParties(kind, search, isArchived)}
      controls={
        <ListControls search={{ label: strings.search, value: search, onChange: setSearch }}>
          {filters}
        </ListControls>
      }
      header={header}
      isFiltered={search !== ''}
      empty={
        isArchived
          ? emptyArchive
          : { glyph: Users, title: words.empty, hint: words.emptyHint, nextStep }
      }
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
