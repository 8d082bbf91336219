import { useTranslation } from 'react-i18next';

import { AddPhotoCell } from '../../../components/common/AddPhotoCell';
import { Chip } from '../../../components/common/Chips';
import { Row } from '../../../components/common/Layout';
import { PhotoGrid } from '../../../components/common/Photo';
import { Headline } from '../../../components/common/Section';
import { useAction } from '../../../components/common/useAction';
import { Field, Input } from '../../../components/forms/Input';
import { findRuleViolation } from '../../../components/forms/validation';
import { useDependencies } from '../../../context/DependenciesContext';
import { useOverlays } from '../../../context/OverlayContext';
import { getInputRules } from '../../../services/apiRules';

const RULES = getInputRules('RequestInput');
const MAX_PHOTO_COUNT = RULES.photoKeys.maxItems;

export function findProblemErrors(t, { photos, description }) {
  return {
    photos: photos.length === 0 ? t('newRequest.photoRequired') : undefined,
    description: findRuleViolation(t, description, RULES.description),
  };
}

export function ProblemStep({ draft, property, properties, errors, onOpenStep }) {
  const { t } = useTranslation();
  const { photoLibrary } = useDependencies();
  const { capturePhoto } = useOverlays();
  const remainingCount = MAX_PHOTO_COUNT - draft.photos.length;
  const capturing = useAction(async () => {
    const photo = await capturePhoto({ hint: t('newRequest.cameraHint') });
    if (photo) await draft.addPhotos([photo]);
  });
  const picking = useAction(async () =>
    draft.addPhotos(await photoLibrary.pickPhotos(remainingCount)),
  );

  return (
    <>
      <Headline
        title={t('newRequest.whatIsWrong')}
        message={t('newRequest.problemMessage', { name: property.name })}
      />
      {properties.length > 1 && (
        <Row>
          <Chip
            role="button"
            icon="swap-horizontal"
            label={t('newRequest.changeProperty')}
            onPress={() => onOpenStep('property')}
          />
        </Row>
      )}
      <Field
        label={t('newRequest.photos', { number: draft.photos.length, max: MAX_PHOTO_COUNT })}
        errorMessage={errors.photos}
      >
        <PhotoGrid photos={draft.photos} onRemove={draft.removePhoto}>
          {remainingCount > 0 && (
            <>
              <AddPhotoCell label={t('newRequest.takePhoto')} onPress={capturing.onPress} />
              <AddPhotoCell
                icon="images"
                label={t('newRequest.choosePhotos')}
                onPress={picking.onPress}
              />
            </>
          )}
        </PhotoGrid>
      </Field>
      <Input
        multiline
        label={t('newRequest.description')}
        placeholder={t('newRequest.descriptionPlaceholder')}
        hint={`${draft.description.length} / ${RULES.description.maxLength}`}
        errorMessage={errors.description}
        value={draft.description}
        onChangeText={(description) => draft.setFields({ description })}
      />
    </>
  );
}
