import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddPhotoCell } from '../../../components/common/AddPhotoCell';
import { PhotoGrid } from '../../../components/common/Photo';
import { Field } from '../../../components/forms/Input';
import { useOverlays } from '../../../context/OverlayContext';

/** The `photos` of `form`: at least one and at most `maxCount`, from the in-app camera. */
export function CameraField({ form, label, maxCount }) {
  const { t } = useTranslation();
  const { capturePhoto } = useOverlays();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control: form.control,
    name: 'photos',
    rules: { validate: (photos) => photos.length > 0 || t('care.photoRequired') },
  });

  async function addPhoto() {
    const photo = await capturePhoto({ hint: label });
    if (photo) onChange([...value, photo]);
  }

  return (
    <Field ref={ref} label={label} errorMessage={fieldState.error?.message}>
      <PhotoGrid
        photos={value}
        onRemove={(photo) => onChange(value.filter((other) => other !== photo))}
      >
        {value.length < maxCount && <AddPhotoCell label={t('care.addPhoto')} onPress={addPhoto} />}
      </PhotoGrid>
    </Field>
  );
}
