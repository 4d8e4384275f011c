import {
  importFields,
  type ColumnMatching,
  type FileLayout,
  type ImportField,
  type ImportList,
} from '@mizan/domain/api/imports';
import { fieldTitles } from '@mizan/domain/importWords';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { RowGroup } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { ListRow } from '../../ui/lists/ListRow';
import { OptionSheet } from '../../ui/OptionSheet';
import type { Action } from '../../ui/useAction';
import { strings } from './strings';
import { isolated } from './wording';

interface Props {
  list: ImportList;
  preview: FileLayout;
  /** The check of the file that follows each change. */
  action: Action;
  onChange(columns: ColumnMatching): void;
}

export function ColumnMatches({
  list,
  preview: { headers, columns },
  action,
  onChange,
}: Props): ReactNode {
  const format = useFormat();
  const [openField, setOpenField] = useState<ImportField>();
  const [changedField, setChangedField] = useState<ImportField>();
  // Only an exported file has Mizan's own ids.
  const fields = importFields[list].filter((field) => field !== 'mizanId' || field in columns);

  function describe(column: number): [title: string, example: string] {
    const { title, example } = headers[column] ?? {};
    return [
      title ? isolated(title) : strings.column(format.digits(column + 1)),
      example ? strings.example(isolated(example)) : '',
    ];
  }

  function detailsOf(column: number | undefined): string[] {
    if (column === undefined) return [strings.notImported];
    const [title, example] = describe(column);
    return [strings.fromColumn(title), example];
  }

  function match(field: ImportField, column: number | undefined): void {
    // A column fills one field, so it leaves the one that had it.
    const others = Object.entries(columns).filter(([, taken]) => taken !== column);
    setChangedField(field);
    onChange({ ...Object.fromEntries(others), [field]: column });
  }

  const options = headers.map((_header, column) => ({
    value: column,
    label: describe(column).filter(Boolean).join('، '),
  }));
  return (
    <>
      {action.failure && <Banner tone="danger" text={action.failure} />}
      <RowGroup title={strings.matching}>
        {fields.map((field) => (
          <ListRow
            key={field}
            title={fieldTitles[field]}
            details={
              action.isBusy && field === changedField
                ? [strings.checking]
                : detailsOf(columns[field])
            }
            onPress={action.isBusy ? undefined : () => setOpenField(field)}
          />
        ))}
      </RowGroup>
      {openField && (
        <OptionSheet
          title={fieldTitles[openField]}
          options={[...options, { value: undefined, label: strings.notImported }]}
          value={columns[openField]}
          onChange={(column) => match(openField, column)}
          onClose={() => setOpenField(undefined)}
        />
      )}
    </>
  );
}
