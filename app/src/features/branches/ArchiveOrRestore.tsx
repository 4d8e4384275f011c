import type { Branch } from '@mizan/domain/api/branches';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { ActionButton } from '../../ui/ActionButton';
import { useSetBranchArchived } from './queries';
import { strings } from './strings';

const archiveQuestion = {
  title: strings.archiveTitle,
  message: strings.archiveMessage,
  confirmLabel: strings.archive,
  isDestructive: true,
};

export function ArchiveOrRestore({ branch }: { branch: Branch }): ReactNode {
  const navigation = useAppNavigation();
  const setArchived = useSetBranchArchived(branch.id);

  async function toggle(): Promise<void> {
    await setArchived(!branch.archived);
    navigation.goBack();
  }

  if (branch.archived) {
    return <ActionButton look="secondary" label={strings.restore} action={toggle} />;
  }
  return (
    <ActionButton
      look="danger"
      label={strings.archive}
      question={archiveQuestion}
      action={toggle}
    />
  );
}
