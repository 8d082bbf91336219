import { useTranslation } from 'react-i18next';

import { EditorScreen, RecordLoader, useEditorForm } from './EditorScreen';
import { buildCategoryOptions, LANGUAGE_OPTIONS } from './options';
import { AppText } from '../../../components/common/AppText';
import { Section } from '../../../components/common/Section';
import { ChipField, TextField } from '../../../components/forms/Fields';
import { AmountField, IntegerField } from '../../../components/forms/NumberFields';
import { SwitchField } from '../../../components/forms/SwitchField';
import { usePriceItemQuery, useSavePriceItemMutation } from '../../../queries/priceItems';
import { getEnumValues } from '../../../services/apiRules';
import { parseCents } from '../../../utils/amounts';
import { formatCentsInput, parseDecimal } from '../../../utils/numbers';

const NEW_ITEM = {
  code: '',
  label: '',
  labels: {},
  category: null,
  vatRate: 21,
  active: true,
  usage: null,
};

function buildPriceItemInput({ unitCents, vatRate, labels, ...values }) {
  return {
    ...values,
    unitCents: parseCents(unitCents),
    vatRate: parseDecimal(vatRate),
    labels: Object.fromEntries(Object.entries(labels).filter(([, text]) => text.trim())),
  };
}

function PriceItemForm({ item: { id, ...item } }) {
  const { t, i18n } = useTranslation();
  const saveItem = useSavePriceItemMutation(id);
  const form = useEditorForm({
    schemaName: 'PriceItemInput',
    defaultValues: {
      ...item,
      unitCents: formatCentsInput(item.unitCents, i18n.language),
      vatRate: String(item.vatRate),
      labels: Object.fromEntries(
        LANGUAGE_OPTIONS.map(({ value }) => [value, item.labels[value] ?? '']),
      ),
    },
    saveValues: (values) => saveItem.mutateAsync(buildPriceItemInput(values)),
  });
  const bindField = (name) => ({ form, name, label: t(`operator.fields.${name}`) });
  const usageOptions = getEnumValues('PriceUsage').map((value) => ({
    value,
    label: t(`operator.usages.${value}`),
  }));

  return (
    <EditorScreen form={form} title={id ? item.code : t('operator.prices.add')}>
      {!id && (
        <TextField
          {...bindField('code')}
          hint={t('operator.prices.codeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          nextName="label"
        />
      )}
      <TextField {...bindField('label')} nextName="unitCents" />
      <AmountField
        {...bindField('unitCents')}
        label={t('operator.prices.grossPrice')}
        hint={id && t('operator.prices.changeHint')}
        nextName="vatRate"
      />
      <IntegerField {...bindField('vatRate')} unit="%" />
      <ChipField {...bindField('category')} options={buildCategoryOptions(t)} />
      <SwitchField
        form={form}
        name="active"
        title={t('operator.fields.active')}
        subtitle={t('operator.prices.activeHint')}
      />
      <ChipField
        {...bindField('usage')}
        hint={t('operator.prices.usageHint')}
        options={[{ value: null, label: t('operator.none') }, ...usageOptions]}
      />
      <Section title={t('operator.fields.labels')}>
        <AppText variant="caption">{t('operator.prices.labelsHint')}</AppText>
        {LANGUAGE_OPTIONS.map(({ value, label }) => (
          <TextField
            key={value}
            form={form}
            name={`labels.${value}`}
            label={label}
            rules={{ maxLength: form.inputRules.label.maxLength }}
          />
        ))}
      </Section>
    </EditorScreen>
  );
}

function StoredPriceItemForm({ itemId }) {
  return (
    <RecordLoader query={usePriceItemQuery(itemId)}>
      {(item) => <PriceItemForm item={item} />}
    </RecordLoader>
  );
}

/** Takes an `itemId`, or for a new item an optional `category` or `usage`. */
export function PriceItemFormScreen({ route }) {
  const { itemId, ...presets } = route.params ?? {};
  return itemId ? (
    <StoredPriceItemForm itemId={itemId} />
  ) : (
    <PriceItemForm item={{ ...NEW_ITEM, ...presets }} />
  );
}
