import type { DocumentSummary } from '@mizan/domain/api/documents';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { ActionButton } from '../../ui/ActionButton';
import { ActionPair } from '../../ui/ActionGroup';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { common } from '../../ui/strings';
import { useDeleteDraft } from './queries';
import { strings } from './strings';

const deleteQuestion = {
  title: strings.deleteDraft,
  confirmLabel: common.delete,
  isDestructive: true,
};

interface Props {
  draft: DocumentSummary;
  /** Posting issues an invoice and receives a bill. */
  postLabel: string;
  post(): Promise<unknown>;
  onEdit(): void;
}

export function DraftButtons({ draft, postLabel, post, onEdit }: Props): ReactNode {
  const navigation = useAppNavigation();
  const deleteDraft = useDeleteDraft(draft);

  async function deleteAndLeave(): Promise<void> {
    await deleteDraft();
    navigation.goBack();
  }

  return (
    <Column gap="md">
      <ActionButton label={postLabel} action={post} />
      <ActionPair>
        <Button look="secondary" label={common.edit} onPress={onEdit} />
        <ActionButton
          look="danger"
          label={common.delete}
          question={deleteQuestion}
          action={deleteAndLeave}
        />
      </ActionPair>
    </Column>
  );
}
