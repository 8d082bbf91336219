import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Chip } from '../../../components/common/Chips';
import { Sheet } from '../../../components/common/Sheet';
import { DateInput } from '../../../components/forms/DateInput';
import { useFormatters } from '../../../context/LocaleContext';

export function describeDateRange({ t, formatDate }, { startDate, endDate }) {
  const [start, end] = [startDate, endDate].map((date) => date && formatDate(date, 'medium'));
  if (start && end) return `${start} – ${end}`;
  if (start) return t('vault.filters.since', { date: start });
  return end ? t('vault.filters.until', { date: end }) : t('vault.filters.anyDate');
}

function DateRangeSheet({ range, onApply, onClose }) {
  const { t } = useTranslation();
  const [startDate, setStartDate] = useState(range.startDate);
  const [endDate, setEndDate] = useState(range.endDate);
  const isReversed = Boolean(startDate && endDate) && startDate > endDate;
  return (
    <Sheet title={t('vault.filters.dates')} onClose={onClose}>
      <DateInput
        isClearable
        label={t('vault.filters.startDate')}
        value={startDate}
        onChange={setStartDate}
      />
      <DateInput
        isClearable
        label={t('vault.filters.endDate')}
        value={endDate}
        errorMessage={isReversed ? t('vault.filters.reversed') : undefined}
        onChange={setEndDate}
      />
      <Button
        label={t('vault.filters.apply')}
        disabled={isReversed}
        onPress={() => onApply({ startDate, endDate })}
      />
    </Sheet>
  );
}

/** `range` has a `startDate` and an `endDate`, each of which can be null. */
export function DateRangeChip({ range, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function applyRange(nextRange) {
    setIsOpen(false);
    onChange(nextRange);
  }

  return (
    <>
      <Chip
        role="button"
        icon="calendar"
        iconColor="brandForeground"
        label={describeDateRange({ t, formatDate }, range)}
        isSelected={Boolean(range.startDate || range.endDate)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet range={range} onApply={applyRange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
