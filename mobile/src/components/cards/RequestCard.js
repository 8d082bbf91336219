import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LocaleContext';
import { CATEGORY_APPEARANCES } from '../../styles/appearances';
import { SIZES } from '../../styles/tokens';
import { joinParts } from '../../utils/formatters';
import { StatusChip } from '../common/Badge';
import { IconTile } from '../common/Icon';
import { CardRow } from '../common/ListRow';
import { Thumbnail } from '../common/Photo';

/** `request` is a RequestSummary. `children` replace its status. */
export function RequestCard({ request, onPress, children }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [fileKey] = request.photoKeys;
  return (
    <CardRow
      leading={
        fileKey ? (
          <Thumbnail fileKey={fileKey} />
        ) : (
          <IconTile size={SIZES.thumbnail} {...CATEGORY_APPEARANCES[request.category]} />
        )
      }
      title={request.description}
      titleLines={2}
      subtitle={joinParts(
        request.propertyName,
        t(`common.categories.${request.category}`),
        formatDate(request.createdAt, 'short'),
      )}
      onPress={onPress}
    >
      {children ?? <StatusChip kind="request" status={request.status} />}
    </CardRow>
  );
}
