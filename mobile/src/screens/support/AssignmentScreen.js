import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CrewOption } from './schedule/CrewOption';
import { getDefaultVisitTime } from './schedule/defaultVisitTime';
import { NoCrewState } from './schedule/NoCrewState';
import { TimePicker } from './schedule/TimePicker';
import { WeekStrip } from './schedule/WeekStrip';
import { getVisitTitle } from '../../components/cards/VisitCard';
import { OccupancyCard } from '../../components/care/OccupancyCard';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { CardRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { QueryView } from '../../components/common/States';
import { useAction } from '../../components/common/useAction';
import { useFormatters } from '../../context/LocaleContext';
import { useRequestQuery } from '../../queries/requests';
import { useAssignmentMutation, useCrewSuggestionsQuery } from '../../queries/schedule';
import { useVisitQuery } from '../../queries/visits';
import { CATEGORY_APPEARANCES } from '../../styles/appearances';
import { getBusinessDate, toBusinessInstant } from '../../utils/dates';
import { getFirstName, joinParts } from '../../utils/formatters';

function getWarning(t, { professional, isDayOff, overlappingVisits }) {
  const name = getFirstName(professional.name);
  if (isDayOff) return t('support.assignment.dayOffWarning', { name });
  return overlappingVisits.length > 0 ? t('support.assignment.overlapWarning', { name }) : null;
}

/** `job` is a RequestDetail for `mode` 'book', and a VisitDetail for 'followUp' and 'reassign'. */
function AssignmentForm({ navigation, mode, job }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [{ date, time }, setDateTime] = useState(() =>
    getDefaultVisitTime({
      scheduledAt: mode === 'reassign' ? job.scheduledAt : null,
      urgency: job.urgency ?? job.request?.urgency,
    }),
  );
  const [crewId, setCrewId] = useState(job.crewId);
  const scheduledAt = toBusinessInstant(date, time);
  const query = useCrewSuggestionsQuery({
    scheduledAt,
    [mode === 'book' ? 'requestId' : 'visitId']: job.id,
  });
  const suggestions = query.data?.items ?? [];
  const selected =
    suggestions.find((item) => item.professional.userId === crewId) ?? suggestions[0];
  const warning = selected && getWarning(t, selected);
  const { mutateAsync } = useAssignmentMutation(mode, job.id);

  async function submitAssignment() {
    await mutateAsync({ crewId: selected.professional.userId, scheduledAt });
    navigation.goBack();
  }

  function openJob() {
    const requestId = mode === 'book' ? job.id : job.requestId;
    if (requestId) navigation.navigate('StaffRequest', { requestId });
    else navigation.navigate('StaffVisit', { visitId: job.id });
  }

  const submit = useAction(submitAssignment, {
    confirmation: warning && {
      title: t('support.assignment.warningTitle'),
      message: warning,
      confirmLabel: t('support.assignment.bookAnyway'),
    },
    successMessage: t('support.assignment.booked'),
  });
  const followUpReason = mode === 'followUp' && (job.revisionReason ?? job.cancellationReason);
  return (
    <Screen
      title={t(`support.assignment.titles.${mode}`)}
      footer={
        selected && (
          <>
            <AppText variant="caption" align="center">
              {formatDateTime(scheduledAt, 'full')}
            </AppText>
            <Button
              icon="calendar"
              label={t('support.assignment.book', { name: selected.professional.name })}
              // The warnings on screen are still those of the previous time.
              disabled={query.isPlaceholderData}
              {...submit}
            />
          </>
        )
      }
    >
      <CardRow
        {...CATEGORY_APPEARANCES[job.category]}
        title={getVisitTitle(t, job)}
        titleLines={2}
        subtitle={joinParts(job.property.name, job.property.address)}
        onPress={openJob}
      />
      {Boolean(followUpReason) && (
        <Banner
          icon="refresh"
          message={t('support.assignment.followUpReason', { reason: followUpReason })}
        />
      )}
      <WeekStrip
        value={date}
        minimumDate={getBusinessDate()}
        onChange={(value) => setDateTime({ date: value, time })}
      />
      <TimePicker value={time} onChange={(value) => setDateTime({ date, time: value })} />
      <Section title={t('support.assignment.who')}>
        <QueryView query={query}>
          {() =>
            selected ? (
              suggestions.map((suggestion) => (
                <CrewOption
                  key={suggestion.professional.id}
                  suggestion={suggestion}
                  category={job.category}
                  isSelected={suggestion === selected}
                  onPress={() => setCrewId(suggestion.professional.userId)}
                />
              ))
            ) : (
              <NoCrewState />
            )
          }
        </QueryView>
      </Section>
      <OccupancyCard propertyId={job.property.id} />
    </Screen>
  );
}

function RequestAssignment({ navigation, requestId }) {
  const query = useRequestQuery(requestId);
  if (!query.data) return <Screen query={query} />;
  return <AssignmentForm key={requestId} navigation={navigation} mode="book" job={query.data} />;
}

function VisitAssignment({ navigation, visitId }) {
  const query = useVisitQuery(visitId);
  if (!query.data) return <Screen query={query} />;
  const hasEnded = ['revision_requested', 'cancelled'].includes(query.data.status);
  const mode = hasEnded ? 'followUp' : 'reassign';
  return <AssignmentForm key={visitId} navigation={navigation} mode={mode} job={query.data} />;
}

/** Takes a `requestId` to book its first visit, or a `visitId` to move or follow up that visit. */
export function AssignmentScreen({ navigation, route }) {
  const Assignment = route.params.visitId ? VisitAssignment : RequestAssignment;
  return <Assignment navigation={navigation} {...route.params} />;
}
