import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddPhotoCell } from '../../../components/common/AddPhotoCell';
import { IconButton } from '../../../components/common/Button';
import { PhotoGrid } from '../../../components/common/Photo';
import { Field } from '../../../components/forms/Input';
import { useOverlays } from '../../../context/OverlayContext';

/** The `photos` of `form`: at least one and at most `maxCount`, from the in-app camera. */
export function CameraField({ form, label, maxCount }) {
  const { t } = useTranslation();
  const { capturePhoto } = useOverlays();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'photos',
    rules: { validate: (photos) => photos.length > 0 || t('care.photoRequired') },
  });

  async function addPhoto() {
    const photo = await capturePhoto({ hint: label });
    if (photo) field.onChange([...field.value, photo]);
  }

  return (
    <Field label={label} errorMessage={fieldState.error?.message}>
      <PhotoGrid
        photos={field.value}
        renderOverlay={(photo, index) => (
          <IconButton
            icon="close"
            label={`${t('common.remove')}: ${t('common.photoNumber', { number: index + 1 })}`}
            style={styles.remove}
            onPress={() => field.onChange(field.value.filter((other) => other !== photo))}
          />
        )}
      >
        {field.value.length < maxCount && (
          <AddPhotoCell label={t('care.addPhoto')} onPress={addPhoto} />
        )}
      </PhotoGrid>
    </Field>
  );
}

const styles = StyleSheet.create({ remove: { position: 'absolute', top: 0, right: 0 } });
