import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { BranchPill } from '../../ui/forms/BranchPill';
import type { PickerProps } from '../../ui/forms/PickerInput';
import { PickerPill } from '../../ui/forms/PickerPill';
import { Row } from '../../ui/layout';
import type { DocumentForm } from '../documents/documentForm';
import { strings } from '../documents/strings';
import { PartyField } from '../parties/PartyField';

/** Most sales change neither, so they share one line and leave the screen to the products. */
export function CustomerAndBranch(): ReactNode {
  const { control } = useFormContext<DocumentForm>();
  const { value, onChange } = useController({ control, name: 'branchId' }).field;
  return (
    <Row gap="sm" wraps>
      <PartyField
        control={control}
        name="partyId"
        kind="customer"
        noneLabel={strings.cashSale}
        Picker={CustomerPill}
      />
      <BranchPill value={value} onChange={onChange} />
    </Row>
  );
}

function CustomerPill(props: PickerProps): ReactNode {
  return <PickerPill {...props} glyph={UserRound} />;
}
