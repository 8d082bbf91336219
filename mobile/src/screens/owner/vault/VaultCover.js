import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PropertyCover } from '../../../components/cards/PropertyCover';
import { IconButton } from '../../../components/common/Button';
import { CardRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { useAction } from '../../../components/common/useAction';
import { useDependencies } from '../../../context/DependenciesContext';
import { useUploadFileMutation } from '../../../queries/files';
import { useUpdatePropertyMutation } from '../../../queries/properties';
import { RADII, SPACING } from '../../../styles/tokens';

/** The property's picture, with the control that replaces or removes its cover photo. */
export function VaultCover({ property }) {
  const { t } = useTranslation();
  const { photoLibrary } = useDependencies();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const uploadPhoto = useUploadFileMutation('photo');
  const updateProperty = useUpdatePropertyMutation(property.id);

  const choose = useAction(async () => {
    setIsSheetOpen(false);
    const [photo] = await photoLibrary.pickPhotos(1);
    if (!photo) return;
    const { fileKey } = await uploadPhoto.mutateAsync(photo);
    await updateProperty.mutateAsync({ coverPhotoKey: fileKey });
  });
  const remove = useAction(() => {
    setIsSheetOpen(false);
    return updateProperty.mutateAsync({ coverPhotoKey: null });
  });
  const isBusy = choose.isLoading || remove.isLoading;

  return (
    <View style={styles.frame}>
      <PropertyCover isFullSize property={property} style={styles.cover} />
      <IconButton
        icon={isBusy ? 'hourglass' : 'camera'}
        label={t('vault.cover.title')}
        aria-busy={isBusy}
        style={styles.button}
        onPress={property.coverPhotoKey ? () => setIsSheetOpen(true) : choose.onPress}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('vault.cover.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <CardRow icon="images" title={t('vault.add.library')} onPress={choose.onPress} />
        <CardRow icon="trash" tone="error" title={t('common.remove')} onPress={remove.onPress} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.hero, overflow: 'hidden' },
  cover: { height: 132 },
  button: { position: 'absolute', right: SPACING.gap, bottom: SPACING.gap },
});
