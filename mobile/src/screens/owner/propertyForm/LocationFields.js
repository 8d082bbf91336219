import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { useAction } from '../../../components/common/useAction';
import { useCurrentPosition } from '../../../components/common/useCurrentPosition';
import { TextField } from '../../../components/forms/Fields';
import { useDependencies } from '../../../context/DependenciesContext';
import { formatCoordinates, parseCoordinates } from '../../../utils/coordinates';

const MAP_STYLE = { height: 220 };

export function LocationFields({ form }) {
  const { t } = useTranslation();
  const { MapView } = useDependencies();
  const getCurrentPosition = useCurrentPosition();
  const position = parseCoordinates(useWatch({ control: form.control, name: 'coordinates' }));

  function setPosition(nextPosition) {
    if (!nextPosition) return;
    form.setValue('coordinates', formatCoordinates(nextPosition), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  function validateCoordinates(text) {
    if (text.trim() === '' || parseCoordinates(text)) return undefined;
    return t(
      /https?:/i.test(text)
        ? 'properties.location.linkWithoutPosition'
        : 'properties.location.unreadable',
    );
  }

  const locateAction = useAction(async () => setPosition(await getCurrentPosition()));
  return (
    <>
      <AppText color="textSecondary">{t('properties.location.message')}</AppText>
      {(position || MapView.canPickPosition) && (
        <Card isFlush>
          <MapView
            property={position ?? undefined}
            style={MAP_STYLE}
            onPickPosition={setPosition}
          />
        </Card>
      )}
      <TextField
        form={form}
        name="coordinates"
        label={t('properties.location.label')}
        hint={t(
          MapView.canPickPosition
            ? 'properties.location.pinHint'
            : 'properties.location.unreadable',
        )}
        autoCapitalize="none"
        autoCorrect={false}
        validate={validateCoordinates}
      />
      <Button
        variant="tinted"
        icon="locate"
        label={t('properties.location.here')}
        {...locateAction}
      />
    </>
  );
}
