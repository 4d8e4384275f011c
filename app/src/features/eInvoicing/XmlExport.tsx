import { monthSoFar } from '@mizan/domain/days';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../data/profile';
import { useShareFile } from '../../data/useShareFile';
import { ActionButton } from '../../ui/ActionButton';
import { Card } from '../../ui/Card';
import { DayInput } from '../../ui/forms/DayField';
import { periodWords } from '../../ui/strings';
import { strings } from './strings';

export function XmlExport(): ReactNode {
  const shareFile = useShareFile();
  const thisMonth = monthSoFar(useToday());
  const [from, setFrom] = useState(thisMonth.from);
  const [to, setTo] = useState(thisMonth.to);
  const period = from <= to ? { from, to } : { from: to, to: from };

  return (
    <Card title={strings.exportTitle}>
      <DayInput label={periodWords.from} value={from} onChange={setFrom} />
      <DayInput label={periodWords.to} value={to} onChange={setTo} />
      <ActionButton
        look="secondary"
        glyph={Share2}
        label={strings.export}
        action={() =>
          shareFile(`e-invoices_${period.from}_${period.to}.zip`, '/e-invoices/export', period)
        }
      />
    </Card>
  );
}
