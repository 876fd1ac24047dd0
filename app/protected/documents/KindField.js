import { useTranslation } from 'react-i18next';

import { DOCUMENT_ICONS } from '../../../components/DocumentRow.js';
import { Chip, ChipGroup, FieldFrame } from '../../../components/ui/index.js';
import { DOCUMENT_KINDS } from '../../../functions/domain/documents.js';

export function KindField({ value, onChange, error }) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('documents.fields.kind')} error={error}>
      <ChipGroup>
        {DOCUMENT_KINDS.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            icon={DOCUMENT_ICONS[kind]}
            label={t(`documents.kinds.${kind}`)}
            isSelected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
