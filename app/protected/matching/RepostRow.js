import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../../components/ui/index.js';

/** The choice to post what a partial match leaves uncovered as a new open shift. */
export function RepostRow({ value, onChange, detail }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        icon="scissors"
        tone="info"
        title={t('responses.repost')}
        detail={detail}
        isChecked={value}
        onPress={() => onChange(!value)}
      />
    </ListCard>
  );
}
