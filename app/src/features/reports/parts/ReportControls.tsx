import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { QueryParams } from '../../../data/apiClient';
import { useToday } from '../../../data/profile';
import { useShareFile } from '../../../data/useShareFile';
import { Banner } from '../../../ui/Banner';
import { Column } from '../../../ui/layout';
import { ListControls } from '../../../ui/lists/ListControls';
import { space } from '../../../ui/tokens';
import { useAction } from '../../../ui/useAction';
import { useHeaderButton } from '../../../ui/useHeaderButton';
import { strings } from '../strings';

interface Props {
  report: string;
  /** Starts the file's name. */
  title: string;
  query: QueryParams;
  children: ReactNode;
}

/** A report's filters, and the header button that shares what they select as CSV. */
export function ReportControls({ report, title, query, children }: Props): ReactNode {
  const today = useToday();
  const shareFile = useShareFile();
  const { run, isBusy, failure } = useAction();
  const name = [title, query.from, query.to ?? query.asOf ?? today].filter(Boolean).join(' ');

  useHeaderButton({
    label: strings.share,
    glyph: Share2,
    onPress: () => run(() => shareFile(`${name}.csv`, `/reports/${report}.csv`, query)),
  });

  return (
    <>
      <ListControls>{children}</ListControls>
      {(isBusy || failure) && (
        <Column style={styles.notice}>
          <Banner tone={failure ? 'danger' : 'info'} text={failure ?? strings.preparingFile} />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
