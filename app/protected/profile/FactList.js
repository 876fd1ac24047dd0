import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../../components/ui/index.js';

/** One row for each key of `iconsByKey`, with the `title` and `detail` that are translated under `keyPrefix`. */
export function FactList({ keyPrefix, iconsByKey, tone = 'info' }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {Object.entries(iconsByKey).map(([key, icon]) => (
        <ListRow
          key={key}
          icon={icon}
          tone={tone}
          title={t(`${keyPrefix}.${key}.title`)}
          detail={t(`${keyPrefix}.${key}.detail`)}
        />
      ))}
    </ListCard>
  );
}
