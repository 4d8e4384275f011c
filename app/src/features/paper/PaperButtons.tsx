import PrinterGlyph from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useDevice } from '../../data/phone';
import { useBranchName, useProfile } from '../../data/profile';
import type { PrintJob } from '../../device/Printer';
import { ActionButton } from '../../ui/ActionButton';
import { ActionPair } from '../../ui/ActionGroup';
import { useFormat } from '../../ui/format';
import type { Issuer } from './issuer';
import { toPrintJob, type Paper } from './page';
import { strings } from './strings';

export function PaperButtons({
  layOut,
}: {
  layOut(issuer: Issuer): Paper | Promise<Paper>;
}): ReactNode {
  const { printer } = useDevice();
  const issuer = {
    company: useProfile().company,
    format: useFormat(),
    branchName: useBranchName(),
  };
  const makeJob = async (): Promise<PrintJob> =>
    toPrintJob(await layOut(issuer), await printer.readFonts());

  return (
    <ActionPair>
      <ActionButton
        look="secondary"
        glyph={Share2}
        label={strings.share}
        action={async () => printer.share(await makeJob())}
      />
      <ActionButton
        look="secondary"
        glyph={PrinterGlyph}
        label={strings.print}
        action={async () => printer.print(await makeJob())}
      />
    </ActionPair>
  );
}
