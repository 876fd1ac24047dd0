import { useTranslation } from 'react-i18next';

import { Button, Chip, ChipGroup, FieldFrame, SectionTitle } from '../../../components/ui/index.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { NewPostSheet } from './NewPostSheet.js';

export function PostsField({ value: posts, onChange, error }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();

  return (
    <>
      <SectionTitle title={t('organisationFields.posts')}>
        <Button
          variant="link"
          icon="plus"
          label={t('organisationSettings.addPost')}
          onPress={() => openSheet(NewPostSheet, { posts, onAdd: (post) => onChange([...posts, post]) })}
        />
      </SectionTitle>
      <FieldFrame error={error} hint={t('organisationSettings.postsHint')}>
        <ChipGroup>
          {posts.map((post) => (
            <Chip
              key={post}
              icon="x"
              label={post}
              accessibilityLabel={t('organisationSettings.removePost', { post })}
              onPress={() => onChange(posts.filter((other) => other !== post))}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
    </>
  );
}
