import { hrActionKinds, type HrActionKind } from '@mizan/domain/api/hrActions';
import { canManagePeople } from '@mizan/domain/permissions';
import Award from 'lucide-react-native/icons/award';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { Filter } from '../../ui/lists/Filter';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { ListRow } from '../../ui/lists/ListRow';
import { useDebouncedSearch } from '../../ui/lists/useDebouncedSearch';
import { optionsOf } from '../../ui/options';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { useHrActions } from './queries';
import { kindChips, kindNames, strings } from './strings';

export function HrActionListScreen({ navigation }: ScreenProps<'HrActions'>): ReactNode {
  const format = useFormat();
  const managesPeople = canManagePeople(useProfile().user);
  const [kind, setKind] = useState<HrActionKind>();
  const [typed, setTyped] = useState('');
  const search = useDebouncedSearch(typed);

  const add = managesPeople && {
    label: strings.add,
    glyph: Plus,
    onPress: () => navigation.navigate('HrActionEditor'),
  };
  useHeaderButton(add);

  return (
    <List
      from={useHrActions({ kind, search })}
      controls={
        managesPeople && (
          <ListControls search={{ label: strings.search, value: typed, onChange: setTyped }}>
            <Filter
              title={strings.kind}
              allLabel={strings.all}
              options={optionsOf(hrActionKinds, kindNames)}
              value={kind}
              onChange={setKind}
            />
          </ListControls>
        )
      }
      isFiltered={Boolean(search ?? kind)}
      empty={{
        glyph: Award,
        title: strings.empty,
        hint: strings.privacy,
        nextStep: add || undefined,
      }}
      renderItem={(action) => (
        <ListRow
          title={action.userName}
          details={[format.moment(action.at, 'date'), action.note]}
          chip={kindChips[action.kind]}
          onPress={() => navigation.navigate('HrAction', { id: action.id })}
        />
      )}
    />
  );
}
