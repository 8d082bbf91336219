import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/common/Chips';
import { CardRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { Field } from '../../../components/forms/Input';

const HALF_HOURS = Array.from(
  { length: 48 },
  (_, index) => `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 ? '30' : '00'}`,
);
const isWorkingTime = (time) => time >= '08:00' && time < '20:00';
const TIMES_BY_PERIOD = {
  workingHours: HALF_HOURS.filter(isWorkingTime),
  outOfHours: HALF_HOURS.filter((time) => !isWorkingTime(time)),
};

/** Chooses a half hour. `value` is 'HH:mm' in Spanish time. */
export function TimePicker({ value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function chooseTime(time) {
    setIsOpen(false);
    onChange(time);
  }

  return (
    <>
      <CardRow
        icon="time"
        title={t('common.spanishTime', { time: value })}
        subtitle={t('support.assignment.changeTime')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('support.assignment.time')} onClose={() => setIsOpen(false)}>
        {Object.entries(TIMES_BY_PERIOD).map(([period, times]) => (
          <Field key={period} label={t(`support.assignment.${period}`)}>
            <ChipGroup
              options={times.map((time) => ({ value: time, label: time }))}
              value={value}
              onChange={chooseTime}
            />
          </Field>
        ))}
      </Sheet>
    </>
  );
}
