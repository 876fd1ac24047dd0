import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '../../../components/ui/index.js';

// The number of chips that fit on the narrowest phone.
const VISIBLE_CHIP_COUNT = 3;

export function SectionChips({ names, selectedName, onSelect }) {
  const { t } = useTranslation();
  const scrollerRef = useRef(null);
  const isNearEnd = names.indexOf(selectedName) >= VISIBLE_CHIP_COUNT;

  function revealSelectedChip() {
    if (isNearEnd) {
      scrollerRef.current?.scrollToEnd();
    } else {
      scrollerRef.current?.scrollTo({ x: 0 });
    }
  }

  useEffect(revealSelectedChip, [isNearEnd]);

  return (
    <ChipScroller
      ref={scrollerRef}
      role="tablist"
      onLayout={revealSelectedChip}
      onContentSizeChange={revealSelectedChip}
    >
      {names.map((name) => (
        <Chip
          key={name}
          role="tab"
          label={t(`hub.sections.${name}`)}
          isSelected={name === selectedName}
          onPress={() => onSelect(name)}
        />
      ))}
    </ChipScroller>
  );
}
