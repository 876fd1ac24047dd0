import { useTranslation } from 'react-i18next';

import { ShiftTimeFields } from '../../../components/ShiftTimeFields.js';
import { ShiftTypeChips } from '../../../components/ShiftTypeChips.js';
import { Chip, ChipGroup, FieldFrame } from '../../../components/ui/index.js';

/** `role` is radio for choosing one post, or checkbox for several. `children` follow the chips. */
export function PostChips({ posts, selectedPosts, role, onPress, children, ...frameProps }) {
  return (
    <FieldFrame {...frameProps}>
      <ChipGroup>
        {posts.map((post) => (
          <Chip
            key={post}
            role={role}
            label={post}
            isSelected={selectedPosts.includes(post)}
            onPress={() => onPress(post)}
          />
        ))}
        {children}
      </ChipGroup>
    </FieldFrame>
  );
}

export function TypeAndTimeFields({ form, onTypePress }) {
  const { t } = useTranslation();
  return (
    <>
      <FieldFrame label={t('rosterEntry.type')}>
        <ShiftTypeChips role="radio" selectedTypes={[form.values.type]} onPress={onTypePress} />
      </FieldFrame>
      <ShiftTimeFields form={form} />
    </>
  );
}
