// These fields hold text. The form converts it on submission with the same parser.
import { useTranslation } from 'react-i18next';

import { TextField } from './Fields';
import { useFormatters } from '../../context/LocaleContext';
import { parseCents } from '../../utils/amounts';
import { parseDecimal } from '../../utils/numbers';
import { AppText } from '../common/AppText';

function ParsedField({ form, name, unit, parseText, formatLimit, invalidMessage, ...props }) {
  const { t } = useTranslation();
  const { minimum, maximum } = form.inputRules[name] ?? {};

  function validateText(text) {
    const number = parseText(text);
    if (number === null) return invalidMessage;
    if (number < minimum) return t('common.validation.minimum', { min: formatLimit(minimum) });
    if (number > maximum) return t('common.validation.maximum', { max: formatLimit(maximum) });
    return undefined;
  }

  return (
    <TextField
      form={form}
      name={name}
      // The schema's range applies to the parsed number, not to the text.
      rules={{ required: true, minimum: undefined, maximum: undefined }}
      validate={validateText}
      inputMode="decimal"
      trailing={unit && <AppText color="textSecondary">{unit}</AppText>}
      {...props}
    />
  );
}

/** Euros, for a field that the API takes in cents. */
export function AmountField(props) {
  const { t } = useTranslation();
  return (
    <ParsedField
      unit="€"
      parseText={parseCents}
      formatLimit={useFormatters().formatPrice}
      invalidMessage={t('operator.validation.amount')}
      {...props}
    />
  );
}

function parseInteger(text) {
  const number = parseDecimal(text);
  return Number.isInteger(number) ? number : null;
}

export function IntegerField(props) {
  const { t } = useTranslation();
  return (
    <ParsedField
      parseText={parseInteger}
      formatLimit={String}
      invalidMessage={t('operator.validation.integer')}
      inputMode="numeric"
      {...props}
    />
  );
}

export function CoordinateField(props) {
  const { t } = useTranslation();
  return (
    <ParsedField
      unit="°"
      parseText={parseDecimal}
      formatLimit={String}
      invalidMessage={t('operator.validation.coordinate')}
      // The decimal keypad of iOS has no minus sign.
      inputMode={undefined}
      keyboardType="numbers-and-punctuation"
      {...props}
    />
  );
}
