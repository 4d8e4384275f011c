import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useOwnBranches } from '../../data/profile';
import { namedOptions } from '../options';
import { common } from '../strings';
import type { FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';

/** Shows only where the user has a branch to choose. */
export function BranchField<Values extends FieldValues>(
  field: Omit<FieldProps<Values>, 'label'>,
): ReactNode {
  const branches = useOwnBranches();
  const chosenId = useWatch(field);
  if (branches.every((branch) => branch.id === chosenId)) return null;
  return <SelectField {...field} label={common.branch} options={namedOptions(branches)} />;
}
