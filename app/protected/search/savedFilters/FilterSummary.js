import { useTranslation } from 'react-i18next';

import { ShiftTypeBadge } from '../../../../components/ShiftBadges.js';
import { Badge, Column, Row, Text } from '../../../../components/ui/index.js';
import { useAccount } from '../../../../hooks/account.js';
import { useToday } from '../../../../hooks/useNow.js';
import { joinDetails } from '../../../../lib/format/text.js';
import { formatAreaCriteria, formatDateCriteria } from '../formatCriteria.js';

export function FilterSummary({ criteria }) {
  const { t } = useTranslation();
  const { homePlace } = useAccount();
  const today = useToday();
  const { place, nameText, dateTo, types } = criteria;
  const detail = joinDetails(
    !place && homePlace,
    formatDateCriteria(criteria) ?? t('savedFilters.anyDate'),
    nameText && t('savedFilters.quotedName', { nameText }),
  );

  return (
    <Column gap="sm">
      <Column gap="xs">
        <Text variant="rowTitle">{formatAreaCriteria(criteria)}</Text>
        <Text variant="detail">{detail}</Text>
      </Column>
      <Row gap="xs" wraps>
        {dateTo !== null && dateTo < today && <Badge tone="warning" icon="clock" label={t('savedFilters.expired')} />}
        {types.length === 0 && <Badge icon="layers" label={t('savedFilters.anyType')} />}
        {types.map((type) => (
          <ShiftTypeBadge key={type} type={type} />
        ))}
      </Row>
    </Column>
  );
}
