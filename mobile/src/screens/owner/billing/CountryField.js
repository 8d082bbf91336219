import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ChipGroup } from '../../../components/common/Chips';
import { Sheet } from '../../../components/common/Sheet';
import { QueryView } from '../../../components/common/States';
import { Field } from '../../../components/forms/Input';
import { SearchInput } from '../../../components/forms/SearchInput';
import { useCountriesQuery } from '../../../queries/paymentMethods';
import { containsSearchText } from '../../../utils/search';

// Listed before any search: where most owners on the Costa del Sol live.
const COMMON_COUNTRY_CODES = 'BE CH DE DK ES FI FR GB IE NL NO SE'.split(' ');
const MAX_MATCH_COUNT = 12;

function CountryChoices({ countries, value, onChange }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = countries.filter(({ code, name }) =>
    search ? containsSearchText(name, search) : COMMON_COUNTRY_CODES.includes(code),
  );
  const options = matches
    .slice(0, MAX_MATCH_COUNT)
    .map(({ code, name }) => ({ value: code, label: name }));
  return (
    <>
      <SearchInput placeholder={t('billing.mandate.searchCountries')} onSearch={setSearch} />
      <ChipGroup options={options} value={value} onChange={onChange} />
      {options.length === 0 && (
        <AppText variant="caption">{t('billing.mandate.noCountry')}</AppText>
      )}
    </>
  );
}

export function CountryField({ form, name }) {
  const { t } = useTranslation();
  const query = useCountriesQuery();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control: form.control,
    name,
    rules: { required: t('common.validation.required') },
  });
  const label = t('billing.mandate.country');
  const countryName = query.data?.find(({ code }) => code === value)?.name;

  function chooseCountry(code) {
    onChange(code);
    setIsOpen(false);
  }

  return (
    <Field ref={ref} label={label} errorMessage={fieldState.error?.message}>
      <Button
        variant="secondary"
        icon="globe-outline"
        label={countryName ?? t('billing.mandate.chooseCountry')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <QueryView query={query}>
          {(countries) => (
            <CountryChoices countries={countries} value={value} onChange={chooseCountry} />
          )}
        </QueryView>
      </Sheet>
    </Field>
  );
}
