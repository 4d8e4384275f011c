import type { User } from '@mizan/domain/api/users';
import { canSeeAllBranches } from '@mizan/domain/permissions';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useBranchName } from '../../data/profile';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { ActionButton } from '../../ui/ActionButton';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { leftToRight } from '../../ui/format';
import { Column } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { common } from '../../ui/strings';
import { TitleCard } from '../../ui/TitleCard';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { useUser, useUserActions } from './queries';
import { SignedInPhones } from './SignedInPhones';
import { handOverQuestion, strings } from './strings';
import { userChip } from './userChip';

export function UserScreen({ route }: ScreenProps<'User'>): ReactNode {
  return (
    <Screen>
      <Loaded from={useUser(route.params.id)}>{(user) => <UserDetail user={user} />}</Loaded>
    </Screen>
  );
}

function UserDetail({ user }: { user: User }): ReactNode {
  const { navigate } = useAppNavigation();
  const branchName = useBranchName();
  const isOwner = user.role === 'owner';
  useHeaderButton({
    label: common.edit,
    glyph: Pencil,
    onPress: () => (isOwner ? navigate('OwnName') : navigate('UserEditor', { user })),
  });

  return (
    <>
      <TitleCard title={user.displayName} chip={userChip(user)}>
        <Fact label={common.email} value={leftToRight(user.email)} />
        <Fact
          label={strings.branches}
          value={
            canSeeAllBranches(user) ? common.allBranches : user.branchIds.map(branchName).join('، ')
          }
        />
        <Fact label={strings.supportAgent} value={user.isSupportAgent && strings.yes} />
      </TitleCard>
      {user.active && <SignedInPhones userId={user.id} />}
      {!isOwner && <UserActions user={user} />}
    </>
  );
}

function UserActions({ user }: { user: User }): ReactNode {
  const navigation = useAppNavigation();
  const { change, handOverTo } = useUserActions();

  async function handOver(): Promise<void> {
    await handOverTo(user.id);
    // These screens now belong to the new owner.
    navigation.popToTop();
  }

  if (!user.active) {
    return (
      <ActionButton label={strings.reactivate} action={() => change(user.id, { active: true })} />
    );
  }
  return (
    <Column gap="sm">
      <Button
        look="danger"
        label={strings.deactivate}
        onPress={() => navigation.navigate('UserDeactivation', { user })}
      />
      <ActionButton
        look="plain"
        label={strings.handOver}
        question={handOverQuestion(user.displayName)}
        action={handOver}
      />
    </Column>
  );
}
