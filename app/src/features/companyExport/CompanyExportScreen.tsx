import Download from 'lucide-react-native/icons/download';
import Images from 'lucide-react-native/icons/images';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactNode } from 'react';
import { useProfile, useToday } from '../../data/profile';
import { useShareLargeFile } from '../../data/useShareLargeFile';
import { ActionButton } from '../../ui/ActionButton';
import { Banner } from '../../ui/Banner';
import { RowGroup } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/lists/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { strings } from './strings';

export function CompanyExportScreen(): ReactNode {
  const { company } = useProfile();
  const today = useToday();
  const format = useFormat();
  const shareLargeFile = useShareLargeFile();
  const [megabytes, setMegabytes] = useState<number>();

  function exportAll(): Promise<void> {
    return shareLargeFile({
      name: `mizan-${today}.zip`,
      mediaType: 'application/zip',
      path: '/company/export',
      onProgress: (bytes) => setMegabytes(Math.ceil(bytes / 1_000_000)),
    }).finally(() => setMegabytes(undefined));
  }

  return (
    <Screen>
      <Text color="muted">{strings.intro}</Text>
      <RowGroup title={strings.contents}>
        <ListRow glyph={Table} title={strings.tables} details={[strings.tablesHint]} />
        <ListRow glyph={Images} title={strings.photos} />
        {company.eInvoicing && <ListRow glyph={ShieldCheck} title={strings.eInvoices} />}
      </RowGroup>
      <Banner tone="warning" text={strings.warning} />
      <ActionButton label={strings.start} glyph={Download} action={exportAll} />
      {megabytes !== undefined && (
        <Column>
          <Text variant="strong" isCentered>
            {strings.progress(format.digits(megabytes))}
          </Text>
          <Text color="muted" isCentered>
            {strings.keepOpen}
          </Text>
        </Column>
      )}
    </Screen>
  );
}
