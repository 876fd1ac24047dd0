import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField } from '../../../components/ui/index.js';
import { createNewPostSchema } from '../../../functions/domain/schemas/organisations.js';
import { useForm } from '../../../hooks/useForm.js';

export function NewPostSheet({ posts, onAdd, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { post: '' },
    schema: createNewPostSchema(posts),
    onSubmit: ({ post }) => {
      onAdd(post);
      onClose();
    },
  });

  return (
    <Sheet
      title={t('organisationSettings.newPost')}
      actions={<Button label={t('common.done')} onPress={form.submitForm} fills />}
      hasChanges={form.dirty}
      onClose={onClose}
    >
      <TextField
        {...form.bindField('post')}
        label={t('organisationSettings.postName')}
        placeholder={t('organisationSettings.postPlaceholder')}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </Sheet>
  );
}
