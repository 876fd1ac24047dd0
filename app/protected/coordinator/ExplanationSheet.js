import { ConfirmSheet, TextField } from '../../../components/ui/index.js';
import { useForm } from '../../../hooks/useForm.js';

/** Confirms a negative decision. It completes `input` with the text typed for `fieldName`, and starts `mutation`. */
export function ExplanationSheet({
  input,
  schema,
  fieldName,
  label,
  hint,
  mutation,
  onSuccess,
  onClose,
  ...sheetProps
}) {
  function handleSuccess() {
    onClose();
    onSuccess();
  }

  const form = useForm({
    initialValues: { ...input, [fieldName]: '' },
    schema,
    onSubmit: (values) => mutation.mutate(values, { onSuccess: handleSuccess }),
  });

  return (
    <ConfirmSheet
      mutation={mutation}
      onConfirm={form.submitForm}
      hasChanges={form.dirty}
      onClose={onClose}
      {...sheetProps}
    >
      <TextField {...form.bindField(fieldName)} label={label} hint={hint} multiline />
    </ConfirmSheet>
  );
}
