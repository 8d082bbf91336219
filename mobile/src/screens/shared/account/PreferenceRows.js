import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow, OptionCard } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { useAction } from '../../../components/common/useAction';
import { useSession } from '../../../context/SessionContext';
import { THEME_PREFERENCES, useTheme } from '../../../context/ThemeContext';
import { LANGUAGE_NAMES } from '../../../locales';
import { useUpdateProfileMutation } from '../../../queries/account';

/** `labels` maps each value to its text. */
function ChoiceRow({ labels, value, onChange, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  function chooseValue(optionValue) {
    setIsOpen(false);
    onChange(optionValue);
  }
  return (
    <>
      <ListRow {...rowProps} subtitle={labels[value]} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={rowProps.title} onClose={() => setIsOpen(false)}>
        {Object.entries(labels).map(([optionValue, label]) => (
          <OptionCard
            key={optionValue}
            title={label}
            isSelected={optionValue === value}
            onPress={() => chooseValue(optionValue)}
          />
        ))}
      </Sheet>
    </>
  );
}

export function LanguageRow() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { colors } = useTheme();
  const updateProfile = useUpdateProfileMutation();
  const saveLanguage = useAction((locale) => updateProfile.mutateAsync({ locale }));
  return (
    <ChoiceRow
      icon="language"
      title={t('account.language')}
      labels={LANGUAGE_NAMES}
      value={user.locale}
      trailing={saveLanguage.isLoading && <ActivityIndicator color={colors.brand} />}
      onChange={saveLanguage.onPress}
    />
  );
}

export function ThemeRow() {
  const { t } = useTranslation();
  const { preference, setPreference } = useTheme();
  const labels = THEME_PREFERENCES.map((value) => [value, t(`account.themes.${value}`)]);
  return (
    <ChoiceRow
      icon="contrast"
      title={t('account.theme')}
      labels={Object.fromEntries(labels)}
      value={preference}
      onChange={setPreference}
    />
  );
}
