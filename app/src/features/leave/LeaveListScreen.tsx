import { leaveStatuses, type LeaveStatus } from '@mizan/domain/api/leaveRequests';
import { canManagePeople, hasSupervisor } from '@mizan/domain/permissions';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../data/profile';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Filter } from '../../ui/lists/Filter';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { useDebouncedSearch } from '../../ui/lists/useDebouncedSearch';
import { common } from '../../ui/strings';
import { space } from '../../ui/tokens';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { LeaveRow } from './LeaveRow';
import { useLeaveRequests } from './queries';
import { statusChips, strings } from './strings';

const statusOptions = leaveStatuses.map((value) => ({ value, label: statusChips[value].label }));

export function LeaveListScreen({ navigation }: ScreenProps<'LeaveRequests'>): ReactNode {
  const { user } = useProfile();
  const [status, setStatus] = useState<LeaveStatus>();
  const [userId, setUserId] = useState<string>();
  const [typed, setTyped] = useState('');
  const search = useDebouncedSearch(typed);
  const searchField = { label: strings.search, value: typed, onChange: setTyped };

  const add = hasSupervisor(user) && {
    label: strings.request,
    glyph: Plus,
    onPress: () => navigation.navigate('LeaveEditor'),
  };
  useHeaderButton(add);

  return (
    <List
      from={useLeaveRequests({ status, userId, search })}
      controls={
        <ListControls search={canManagePeople(user) ? searchField : undefined}>
          <Filter
            title={common.status}
            allLabel={strings.anyStatus}
            options={statusOptions}
            value={status}
            onChange={setStatus}
          />
          {canManagePeople(user) && hasSupervisor(user) && (
            <Filter
              title={strings.leave}
              allLabel={strings.all}
              options={[{ value: user.id, label: strings.mine }]}
              value={userId}
              onChange={setUserId}
            />
          )}
        </ListControls>
      }
      header={canManagePeople(user) ? <QueueLink /> : undefined}
      isFiltered={Boolean(search ?? status ?? userId)}
      empty={{
        glyph: TreePalm,
        title: strings.empty,
        hint: strings.emptyHint,
        nextStep: add || undefined,
      }}
      renderItem={(request) => <LeaveRow request={request} chip={statusChips[request.status]} />}
    />
  );
}

function QueueLink(): ReactNode {
  const navigation = useAppNavigation();
  if (!useLeaveRequests({ toDecide: 'true' }).data?.length) return null;
  return (
    <View style={styles.queueLink}>
      <Banner
        tone="warning"
        text={strings.queue}
        onPress={() => navigation.navigate('LeaveQueue')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  queueLink: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
