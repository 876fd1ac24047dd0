import { useTranslation } from 'react-i18next';

import { InlineQueryState } from '../../../components/InlineQueryState.js';
import { SaveSheet } from '../../../components/SaveSheet.js';
import { Sheet, TextField } from '../../../components/ui/index.js';
import { introductionSchema } from '../../../functions/domain/schemas/profile.js';
import { useProfile, useUpdateProfile } from '../../../hooks/account.js';
import { useNextField } from '../../../hooks/useNextField.js';

export function IntroductionSheet({ account, onClose }) {
  const { t } = useTranslation();
  const [bioRef, practiceNameProps] = useNextField();
  const profileQuery = useProfile(account.id);
  const update = useUpdateProfile();
  const profile = profileQuery.data;

  if (!profile) {
    return (
      <Sheet title={t('profile.introduction.title')} onClose={onClose}>
        <InlineQueryState query={profileQuery} />
      </Sheet>
    );
  }
  return (
    <SaveSheet
      title={t('profile.introduction.title')}
      savedMessage={t('profile.introduction.saved')}
      initialValues={{ practiceName: profile.practiceName ?? '', bio: profile.bio ?? '' }}
      schema={introductionSchema}
      mutation={update}
      buildInput={(changes) => ({ changes })}
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField
            {...form.bindField('practiceName')}
            label={t('profile.introduction.practiceName')}
            autoCapitalize="words"
            autoComplete="organization"
            {...practiceNameProps}
          />
          <TextField
            {...form.bindField('bio')}
            ref={bioRef}
            label={t('profile.introduction.bio')}
            placeholder={t('profile.introduction.placeholder')}
            hint={t('profile.introduction.hint')}
            multiline
            rows={5}
          />
        </>
      )}
    </SaveSheet>
  );
}
