import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Field, InputButton, InputFrame } from './Input';
import { useDependencies } from '../../context/DependenciesContext';
import { useFormatters } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { SIZES } from '../../styles/tokens';
import { getBusinessDate } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

function getInitialDate({ minimumDate, maximumDate }) {
  const today = getBusinessDate();
  if (today < minimumDate) return minimumDate;
  return today > maximumDate ? maximumDate : today;
}

/** `value` is a calendar date or null. */
export function DateInput({
  ref,
  label,
  hint,
  errorMessage,
  value,
  isClearable,
  onChange,
  ...limits
}) {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormatters();
  const { DatePicker } = useDependencies();
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const text = value ? formatDate(value, 'medium') : t('common.chooseDate');

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function chooseDate(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <Field ref={ref} label={label} hint={hint} errorMessage={errorMessage}>
      <InputFrame isFocused={isOpen} hasError={Boolean(errorMessage)}>
        <Icon name="calendar-outline" color="textSecondary" />
        <Touchable aria-label={`${label}: ${text}`} style={styles.button} onPress={togglePicker}>
          <AppText color={value ? 'textPrimary' : 'textSecondary'}>{text}</AppText>
        </Touchable>
        {isClearable && Boolean(value) && (
          <InputButton
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => chooseDate(null)}
          />
        )}
      </InputFrame>
      {isOpen && (
        <DatePicker
          value={value || getInitialDate(limits)}
          minimumDate={limits.minimumDate}
          maximumDate={limits.maximumDate}
          theme={theme}
          language={i18n.language}
          onSelectionChange={onChange}
          onChange={chooseDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, justifyContent: 'center', minHeight: SIZES.touchTarget },
});
