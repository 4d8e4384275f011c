import { eInvoiceStates } from '@mizan/domain/api/eInvoicing';
import Files from 'lucide-react-native/icons/files';
import { useState, type ReactNode } from 'react';
import { openRecord } from '../../navigation/openRecord';
import type { ScreenProps } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { Filter } from '../../ui/lists/Filter';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { ListRow } from '../../ui/lists/ListRow';
import { useDebouncedSearch } from '../../ui/lists/useDebouncedSearch';
import { recordTitle } from '../../ui/recordTitle';
import { common } from '../../ui/strings';
import { useEInvoices } from './queries';
import { stateChip } from './stateChip';
import { stateChips, strings } from './strings';

const stateOptions = eInvoiceStates.map((value) => ({ value, label: stateChips[value].label }));

export function EInvoiceListScreen({ navigation, route }: ScreenProps<'EInvoices'>): ReactNode {
  const format = useFormat();
  const [state, setState] = useState(route.params.state);
  const [search, setSearch] = useState('');

  return (
    <List
      from={useEInvoices({ state, search: useDebouncedSearch(search) })}
      isFiltered={search !== ''}
      empty={{ glyph: Files, title: strings.empty, hint: strings.emptyHint }}
      controls={
        <ListControls search={{ label: strings.search, value: search, onChange: setSearch }}>
          <Filter
            title={common.status}
            allLabel={strings.anyState}
            options={stateOptions}
            value={state}
            onChange={setState}
          />
        </ListControls>
      }
      renderItem={(document) => (
        <ListRow
          title={recordTitle(document, format)}
          details={[format.day(document.date), document.partyName]}
          amount={document.total}
          chip={stateChip(document)}
          onPress={() => openRecord(navigation, document.kind, document.id)}
        />
      )}
    />
  );
}
