import { useTranslation } from 'react-i18next';

import { ApplianceList } from './propertyForm/ApplianceList';
import { LocationFields } from './propertyForm/LocationFields';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { useAction } from '../../components/common/useAction';
import { ChipField, TextField } from '../../components/forms/Fields';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useApiForm } from '../../components/forms/useApiForm';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import {
  useCreatePropertyMutation,
  useDeletePropertyMutation,
  usePropertyQuery,
  useUpdatePropertyMutation,
} from '../../queries/properties';
import { getEnumValues } from '../../services/apiRules';
import { formatCoordinates, parseCoordinates } from '../../utils/coordinates';

const SYSTEMS = [
  'pool',
  'air_conditioning',
  'irrigation',
  'alarm',
  'solar',
  'gas',
  'heating',
  'septic_tank',
  'electric_gate',
];
const NEW_PROPERTY = {
  name: '',
  address: '',
  type: 'villa',
  lat: null,
  systems: [],
  appliances: [],
};

function buildFormValues(property) {
  const { name, address, type, systems, appliances } = property;
  const coordinates = property.lat === null ? '' : formatCoordinates(property);
  return { name, address, type, systems, appliances, coordinates };
}

function PropertyForm({ title, property, saveMutation, deleteAction, navigation }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schemaName: 'PropertyInput',
    defaultValues: buildFormValues(property),
    fieldAliases: { lat: 'coordinates' },
    async onSubmit({ coordinates, ...fields }) {
      await saveMutation.mutateAsync({
        ...fields,
        lat: null,
        lng: null,
        ...parseCoordinates(coordinates),
      });
      navigation.goBack();
    },
  });
  useDiscardGuard({
    isDirty: form.isDirty,
    isSubmitting: form.isSubmitting || deleteAction?.isLoading,
  });
  const typeOptions = getEnumValues('PropertyType').map((value) => ({
    value,
    label: t(`properties.types.${value}`),
  }));
  const systemOptions = [...new Set([...SYSTEMS, ...property.systems])].map((value) => ({
    value,
    label: t(`properties.systemNames.${value}`, value),
  }));

  return (
    <Screen
      isDismissible
      title={title}
      footer={<SubmitButton form={form} label={t('properties.save')} />}
    >
      <TextField
        form={form}
        name="name"
        label={t('properties.name')}
        placeholder={t('properties.namePlaceholder')}
        autoCapitalize="words"
        nextName="address"
      />
      <TextField
        form={form}
        name="address"
        label={t('properties.address')}
        autoComplete="street-address"
        returnKeyType="done"
      />
      <ChipField form={form} name="type" label={t('properties.type')} options={typeOptions} />
      <Section title={t('properties.location.title')}>
        <LocationFields form={form} />
      </Section>
      <Section title={t('properties.systems')}>
        <ChipField form={form} name="systems" options={systemOptions} />
      </Section>
      <Section title={t('properties.appliances.title')}>
        <ApplianceList form={form} />
      </Section>
      {deleteAction && (
        <Button
          variant="destructive"
          icon="trash"
          label={t('properties.delete.action')}
          {...deleteAction}
        />
      )}
    </Screen>
  );
}

function NewPropertyForm({ navigation }) {
  const { t } = useTranslation();
  return (
    <PropertyForm
      title={t('properties.newTitle')}
      property={NEW_PROPERTY}
      saveMutation={useCreatePropertyMutation()}
      navigation={navigation}
    />
  );
}

function EditPropertyForm({ propertyId, navigation }) {
  const { t } = useTranslation();
  const query = usePropertyQuery(propertyId);
  const saveMutation = useUpdatePropertyMutation(propertyId);
  const deleteMutation = useDeletePropertyMutation(propertyId);
  const confirmation = {
    title: t('properties.delete.title', { name: query.data?.name }),
    message: t('properties.delete.message'),
    confirmLabel: t('properties.delete.confirm'),
    isDestructive: true,
  };
  const deleteAction = useAction(
    async () => {
      await deleteMutation.mutateAsync();
      navigation.popToTop();
    },
    { confirmation, successMessage: t('properties.delete.done') },
  );
  const title = t('properties.editTitle');
  if (!query.data) return <Screen isDismissible title={title} query={query} />;
  return (
    <PropertyForm {...{ title, saveMutation, deleteAction, navigation }} property={query.data} />
  );
}

export function PropertyFormScreen({ navigation, route }) {
  const propertyId = route.params?.propertyId;
  return propertyId ? (
    <EditPropertyForm propertyId={propertyId} navigation={navigation} />
  ) : (
    <NewPropertyForm navigation={navigation} />
  );
}
