import { importLists, type ImportList } from '@mizan/domain/api/imports';
import { listTitles } from '@mizan/domain/importWords';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { useBranchName, useOwnBranches, useProfile } from '../../data/profile';
import { useShareFile } from '../../data/useShareFile';
import { ActionButton } from '../../ui/ActionButton';
import { Card } from '../../ui/Card';
import { ChoiceInput } from '../../ui/forms/ChoiceField';
import { PickerInput } from '../../ui/forms/PickerInput';
import { namedOptions, optionsOf } from '../../ui/options';
import { OptionSheet } from '../../ui/OptionSheet';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { listWords, strings } from './strings';

interface Props {
  list: ImportList;
  branchId: string;
  onChangeList(list: ImportList): void;
  onChangeBranch(branchId: string): void;
  onPick(): Promise<void>;
}

export function ChooseFile({
  list,
  branchId,
  onChangeList,
  onChangeBranch,
  onPick,
}: Props): ReactNode {
  const { company } = useProfile();
  const shareFile = useShareFile();
  const fileName = `${listTitles[list]}.xlsx`;

  return (
    <Screen>
      <ChoiceInput
        options={optionsOf(importLists, listTitles)}
        value={list}
        onChange={onChangeList}
      />
      <BranchInput list={list} branchId={branchId} onChangeBranch={onChangeBranch} />
      <Card title={strings.importing}>
        <Text>{listWords[list].hint}</Text>
        {list === 'products' && company.vatRate > 0 && (
          <Text variant="caption" color="muted">
            {company.pricesIncludeVat ? strings.pricesWithVat : strings.pricesWithoutVat}
          </Text>
        )}
        <ActionButton label={strings.pickFile} glyph={FileUp} action={onPick} />
        <ActionButton
          look="plain"
          label={strings.template}
          action={() => shareFile(fileName, `/imports/${list}/template`)}
        />
      </Card>
      <Card title={strings.exporting}>
        <Text>{strings.exportHint}</Text>
        <ActionButton
          look="secondary"
          label={listWords[list].export}
          glyph={FileDown}
          action={() => shareFile(fileName, `/exports/${list}`, { branchId })}
        />
      </Card>
    </Screen>
  );
}

function BranchInput({
  list,
  branchId,
  onChangeBranch,
}: Pick<Props, 'list' | 'branchId' | 'onChangeBranch'>): ReactNode {
  const branches = useOwnBranches();
  const branchName = useBranchName();
  const [isOpen, setIsOpen] = useState(false);
  if (branches.length < 2) return null;

  const label = list === 'products' ? strings.stockBranch : strings.balanceBranch;
  return (
    <>
      <PickerInput label={label} text={branchName(branchId)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={label}
          options={namedOptions(branches)}
          value={branchId}
          onChange={onChangeBranch}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
