import { useTranslation } from 'react-i18next';

import { Button, SectionTitle } from '../../../components/ui/index.js';

export function SelectAllTitle({ title, isAllSelected, onSelectAll, onSelectNone }) {
  const { t } = useTranslation();
  return (
    <SectionTitle title={title}>
      <Button
        variant="link"
        label={isAllSelected ? t('invoicing.selectNone') : t('invoicing.selectAll')}
        onPress={isAllSelected ? onSelectNone : onSelectAll}
      />
    </SectionTitle>
  );
}
