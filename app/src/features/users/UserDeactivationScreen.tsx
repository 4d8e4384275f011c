import { reassignmentSchema, type OpenWork } from '@mizan/domain/api/openWork';
import type { User } from '@mizan/domain/api/users';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import { openRecord } from '../../navigation/openRecord';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Card, RowGroup } from '../../ui/Card';
import { FormScreen } from '../../ui/forms/FormScreen';
import { SelectField } from '../../ui/forms/SelectField';
import { useEditor } from '../../ui/forms/useEditor';
import { ListRow } from '../../ui/lists/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Text } from '../../ui/Text';
import { useOpenWork, useUserActions, useUsers } from './queries';
import { strings } from './strings';

export function UserDeactivationScreen({ route }: ScreenProps<'UserDeactivation'>): ReactNode {
  const { user } = route.params;
  return (
    <Loaded from={useOpenWork(user.id)}>
      {(work) => <Deactivation user={user} work={work} />}
    </Loaded>
  );
}

function Deactivation({ user, work }: { user: User; work: OpenWork }): ReactNode {
  const navigation = useAppNavigation();
  const { change, reassignWork } = useUserActions();
  const editor = useEditor(reassignmentSchema, { toUserId: useProfile().user.id });
  const others = (useUsers().data ?? []).filter(({ id, active }) => active && id !== user.id);
  const hasWork = work.tasks.length + work.tickets.length > 0;

  const deactivate = editor.submit(async ({ toUserId }) => {
    if (hasWork) await reassignWork(user.id, toUserId);
    await change(user.id, { active: false });
    navigation.goBack();
  });

  return (
    <FormScreen
      editor={editor}
      onSave={deactivate}
      saveLabel={hasWork ? strings.reassignAndDeactivate : strings.confirmDeactivation}
      isDestructive
      asksBeforeLeaving={false}
    >
      <Banner tone="warning" text={strings.deactivationWarning(user.displayName)} />
      <Card>
        {hasWork ? (
          <SelectField
            control={editor.control}
            name="toUserId"
            label={strings.reassignTo}
            options={others.map(({ id, displayName }) => ({ value: id, label: displayName }))}
          />
        ) : (
          <Text color="muted">{strings.noOpenWork}</Text>
        )}
      </Card>
      <RowGroup title={strings.openTasks}>
        {work.tasks.map(({ id, title }) => (
          <ListRow
            key={id}
            glyph={ListChecks}
            title={title}
            onPress={() => openRecord(navigation, 'task', id)}
          />
        ))}
      </RowGroup>
      <RowGroup title={strings.openTickets}>
        {work.tickets.map(({ id, subject }) => (
          <ListRow
            key={id}
            glyph={LifeBuoy}
            title={subject}
            onPress={() => openRecord(navigation, 'ticket', id)}
          />
        ))}
      </RowGroup>
    </FormScreen>
  );
}
