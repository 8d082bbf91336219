import { useNavigation } from '@react-navigation/native';

import { StatusChip } from '../../components/common/Badge';
import { CardRow } from '../../components/common/ListRow';
import { Thumbnail } from '../../components/common/Photo';

export function QueuedRequestCard({ operation }) {
  const navigation = useNavigation();
  return (
    <CardRow
      leading={<Thumbnail uri={operation.attachments[0].uri} />}
      title={operation.body.description}
      titleLines={2}
      onPress={() => navigation.navigate('QueuedRequest', { operationId: operation.id })}
    >
      <StatusChip kind="operation" status={operation.status} />
    </CardRow>
  );
}
