import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useBranchName, useOwnBranches } from '../../data/profile';
import { namedOptions } from '../options';
import { OptionSheet } from '../OptionSheet';
import { common } from '../strings';
import { PickerPill } from './PickerPill';

interface Props {
  value: string;
  onChange(branchId: string): void;
}

/** Shows only where the user has a branch to choose. */
export function BranchPill({ value, onChange }: Props): ReactNode {
  const branches = useOwnBranches();
  const branchName = useBranchName();
  const [isOpen, setIsOpen] = useState(false);
  if (branches.every((branch) => branch.id === value)) return null;

  return (
    <>
      <PickerPill
        label={common.branch}
        glyph={Store}
        text={branchName(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={common.branch}
          options={namedOptions(branches)}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
