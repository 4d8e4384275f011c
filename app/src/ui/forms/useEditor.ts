import { yupResolver } from '@hookform/resolvers/yup';
import { Refusal } from '@mizan/domain/refusals';
import {
  get,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';
import { UserError } from '../errorText';
import { common } from '../strings';
import { useAction, type Action } from '../useAction';

export interface Editor<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  control: Control<Values>;
  saving: Action;
  /** Makes a button's handler: it checks the form, saves once, and shows what went wrong. */
  submit(save: (values: Values) => Promise<void>): () => void;
}

/** A form that is checked by the same schema as its route. */
export function useEditor<Schema extends AnyObjectSchema>(
  schema: Schema,
  defaultValues: DefaultValues<InferType<Schema>>,
): Editor<InferType<Schema>> {
  type Values = InferType<Schema>;
  const form = useForm<Values>({ resolver: yupResolver(schema), defaultValues });
  const saving = useAction();

  const isField = (path: string): path is FieldPath<Values> =>
    get(form.getValues(), path) !== undefined;

  function showUnderFields(error: unknown): never {
    const problems = error instanceof Refusal ? Object.entries(error.fields ?? {}) : [];
    for (const [path, message] of problems) {
      if (isField(path)) form.setError(path, { message });
    }
    throw error;
  }

  async function checkAndSave(save: (values: Values) => Promise<void>): Promise<void> {
    let isInvalid = false;
    await form
      .handleSubmit(save, () => (isInvalid = true))()
      .catch(showUnderFields);
    if (isInvalid) throw new UserError(common.checkFields);
  }

  return {
    form,
    control: form.control,
    saving,
    submit: (save) => () => saving.run(() => checkAndSave(save)),
  };
}
