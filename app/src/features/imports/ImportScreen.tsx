import type { ImportList, ImportResult } from '@mizan/domain/api/imports';
import { useState, type ReactNode } from 'react';
import { useDefaultBranchId } from '../../data/profile';
import { ChooseFile } from './ChooseFile';
import { ImportDone } from './ImportDone';
import { useImport, usePickFile, usePreview, type Review } from './queries';
import { ReviewFile } from './ReviewFile';

export function ImportScreen(): ReactNode {
  const [list, setList] = useState<ImportList>('products');
  const [branchId, setBranchId] = useState(useDefaultBranchId());
  const [review, setReview] = useState<Review>();
  const [result, setResult] = useState<ImportResult>();
  const pickFile = usePickFile();
  const preview = usePreview();
  const runImport = useImport();

  async function pickAndPreview(): Promise<void> {
    const file = await pickFile();
    if (file) setReview(await preview({ list, branchId, file }));
  }

  async function confirm(reviewed: Review): Promise<void> {
    setResult(await runImport(reviewed));
    setReview(undefined);
  }

  if (result) {
    return <ImportDone list={list} result={result} onRestart={() => setResult(undefined)} />;
  }
  if (review) {
    return (
      <ReviewFile
        review={review}
        onMatch={async (columns) => setReview(await preview({ ...review, columns }))}
        onPick={pickAndPreview}
        onConfirm={() => confirm(review)}
        onCancel={() => setReview(undefined)}
      />
    );
  }
  return (
    <ChooseFile
      list={list}
      branchId={branchId}
      onChangeList={setList}
      onChangeBranch={setBranchId}
      onPick={pickAndPreview}
    />
  );
}
