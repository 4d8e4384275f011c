import type { ColumnMatching } from '@mizan/domain/api/imports';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useBranchName, useOwnBranches } from '../../data/profile';
import { ActionButton } from '../../ui/ActionButton';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { Screen } from '../../ui/Screen';
import { common } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useAskBeforeLeaving } from '../../ui/useAskBeforeLeaving';
import { BadRows } from './BadRows';
import { ColumnMatches } from './ColumnMatches';
import { Counts } from './Counts';
import { ImportUnderWay } from './ImportUnderWay';
import type { Review } from './queries';
import { rowForms, strings } from './strings';
import { isolated } from './wording';

interface Props {
  review: Review;
  onMatch(columns: ColumnMatching): Promise<void>;
  onPick(): Promise<void>;
  onConfirm(): Promise<void>;
  onCancel(): void;
}

export function ReviewFile({ review, onMatch, onPick, onConfirm, onCancel }: Props): ReactNode {
  const { list, file, branchId, preview } = review;
  const format = useFormat();
  const branchName = useBranchName();
  const hasBranches = useOwnBranches().length > 1;
  const matching = useAction();
  const importing = useAction();
  useAskBeforeLeaving(review.columns !== undefined && !importing.isBusy);
  if (importing.isBusy) return <ImportUnderWay />;

  return (
    <Screen>
      <Card>
        <Text variant="heading">{isolated(file.name)}</Text>
        <Fact label={strings.sheet} value={preview.sheetName} />
        <Fact label={common.branch} value={hasBranches && branchName(branchId)} />
        <Counts result={preview} />
        {preview.badRows > 0 ? (
          <Banner tone="danger" text={strings.notReady(format.count(preview.badRows, rowForms))} />
        ) : (
          <>
            {importing.failure ? (
              <Banner tone="danger" text={importing.failure} />
            ) : (
              <Banner tone="accent" glyph={CircleCheck} text={strings.ready} />
            )}
            <Button
              label={strings.confirm(format.count(preview.rows, rowForms))}
              isBusy={matching.isBusy}
              onPress={() => importing.run(onConfirm)}
            />
          </>
        )}
        <ActionButton look="secondary" label={strings.pickAnother} action={onPick} />
      </Card>
      <BadRows preview={preview} />
      <ColumnMatches
        list={list}
        preview={preview}
        action={matching}
        onChange={(columns) => matching.run(() => onMatch(columns))}
      />
      <Button look="plain" label={strings.cancel} onPress={onCancel} />
    </Screen>
  );
}
