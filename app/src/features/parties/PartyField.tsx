import type { PartyKind } from '@mizan/domain/api/parties';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { newId } from '../../data/ids';
import { useAppNavigation } from '../../navigation/routes';
import type { FieldProps } from '../../ui/forms/FieldFrame';
import { PickerInput, type PickerProps } from '../../ui/forms/PickerInput';
import { ListRow } from '../../ui/lists/ListRow';
import { Sheet } from '../../ui/Sheet';
import { PartyList } from './PartyList';
import { useParty } from './queries';
import { wordsOfKind } from './strings';

interface Props<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label'> {
  kind: PartyKind;
  /** What having no party means. Without it, a party cannot be cleared. */
  noneLabel?: string;
  onChange?: () => void;
  Picker?: ComponentType<PickerProps>;
}

export function PartyField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { control, name, kind, noneLabel, Picker = PickerInput } = props;
  const navigation = useAppNavigation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name, rules: { onChange: props.onChange } });
  const [isOpen, setIsOpen] = useState(false);
  const party = useParty(value).data;
  const words = wordsOfKind[kind];

  // A party that is added from here is picked as soon as it is saved.
  const [awaitedId, setAwaitedId] = useState<string>();
  const addedId = useParty(awaitedId).data?.id;
  useEffect(() => {
    if (addedId) onChange(addedId);
  }, [addedId, onChange]);

  function add(): void {
    const id = newId();
    setAwaitedId(id);
    setIsOpen(false);
    navigation.push('PartyEditor', { kind, newId: id });
  }

  function pick({ id }: { id: string }): void {
    setIsOpen(false);
    onChange(id);
  }

  return (
    <>
      <Picker
        label={words.one}
        text={party?.name}
        placeholder={noneLabel}
        problem={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={noneLabel ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <Sheet isTall title={words.all} onClose={() => setIsOpen(false)}>
          <PartyList
            kind={kind}
            onPress={pick}
            header={<ListRow glyph={UserPlus} title={words.add} onPress={add} />}
          />
        </Sheet>
      )}
    </>
  );
}
