import { JobRunScreen } from '../../screens/crew/JobRunScreen';
import { NewRequestScreen } from '../../screens/owner/NewRequestScreen';
import { PropertyFormScreen } from '../../screens/owner/PropertyFormScreen';
import { QueuedRequestScreen } from '../../screens/owner/QueuedRequestScreen';
import { RequestDetailScreen } from '../../screens/owner/RequestDetailScreen';
import { VisitDetailScreen } from '../../screens/owner/VisitDetailScreen';
import { OutboxScreen } from '../../screens/shared/OutboxScreen';

export const jobScreens = {
  shared: { Outbox: OutboxScreen },
  owner: {
    PropertyForm: PropertyFormScreen,
    NewRequest: NewRequestScreen,
    QueuedRequest: QueuedRequestScreen,
    RequestDetail: RequestDetailScreen,
    VisitDetail: VisitDetailScreen,
  },
  crew: { JobRun: JobRunScreen },
};
