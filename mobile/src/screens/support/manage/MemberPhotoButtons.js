import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { useAction } from '../../../components/common/useAction';
import { useDependencies } from '../../../context/DependenciesContext';
import { useUploadFileMutation } from '../../../queries/files';
import { useUpdateMemberMutation } from '../../../queries/team';

export function MemberPhotoButtons({ member }) {
  const { t } = useTranslation();
  const { photoLibrary } = useDependencies();
  const uploadPhoto = useUploadFileMutation('photo');
  const updateMember = useUpdateMemberMutation(member.id);
  const removeLabel = t('operator.team.removePhoto');

  const chooseAction = useAction(async () => {
    const [photo] = await photoLibrary.pickPhotos(1);
    if (!photo) return;
    const { fileKey } = await uploadPhoto.mutateAsync(photo);
    await updateMember.mutateAsync({ photoKey: fileKey });
  });
  const removeAction = useAction(() => updateMember.mutateAsync({ photoKey: null }), {
    confirmation: {
      title: removeLabel,
      message: t('operator.team.removePhotoMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
  });

  return (
    <Row wrap gap="sm">
      <Button
        isCompact
        variant="tinted"
        icon="image"
        label={t('operator.team.choosePhoto')}
        {...chooseAction}
      />
      {member.professional.photoKey && (
        <Button isCompact variant="text" label={removeLabel} {...removeAction} />
      )}
    </Row>
  );
}
