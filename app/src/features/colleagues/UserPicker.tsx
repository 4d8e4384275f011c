import type { Colleague } from '@mizan/domain/api/colleagues';
import { isFoundBy } from '@mizan/domain/arabicText';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { ListRow } from '../../ui/lists/ListRow';
import { Sheet } from '../../ui/Sheet';
import { roleNames } from '../users/strings';
import { useColleagues } from './queries';
import { strings } from './strings';

interface Props {
  title: string;
  /** Narrows the choice. Deactivated users are never offered. */
  offers?(colleague: Colleague): boolean;
  onPick(colleague: Colleague): void;
  onClose(): void;
}

export function UserPicker({ title, offers = () => true, onPick, onClose }: Props): ReactNode {
  const { user } = useProfile();
  const { data, error } = useColleagues();
  const [search, setSearch] = useState('');
  const found = data?.filter(
    (each) => each.active && offers(each) && isFoundBy(search, each.displayName),
  );

  function pick(colleague: Colleague): void {
    onClose();
    onPick(colleague);
  }

  return (
    <Sheet isTall title={title} onClose={onClose}>
      <List
        from={{ data: found, error }}
        controls={
          <ListControls search={{ label: strings.search, value: search, onChange: setSearch }} />
        }
        isFiltered={search !== ''}
        empty={{ glyph: UserRound, title: strings.empty, hint: strings.emptyHint }}
        renderItem={(colleague) => (
          <ListRow
            glyph={UserRound}
            title={colleague.displayName}
            details={[roleNames[colleague.role], colleague.isSupportAgent && strings.supportAgent]}
            chip={colleague.id === user.id ? { label: strings.you, tone: 'muted' } : undefined}
            onPress={() => pick(colleague)}
          />
        )}
      />
    </Sheet>
  );
}
