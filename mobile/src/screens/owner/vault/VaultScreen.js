import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AdditionSheet } from './AdditionSheet';
import { DetailsTab } from './DetailsTab';
import { LogbookTab } from './LogbookTab';
import { TimelineTab } from './TimelineTab';
import { VaultCover } from './VaultCover';
import { Button, IconButton } from '../../../components/common/Button';
import { SegmentedControl } from '../../../components/common/Chips';
import { Screen, ScreenFrame } from '../../../components/common/Screen';
import { usePropertyQuery } from '../../../queries/properties';
import { useLogbookQuery, useTimelineQuery } from '../../../queries/vault';
import { EMPTY_FILTERS } from '../../../utils/logbookFilters';

const TABS = { timeline: TimelineTab, logbook: LogbookTab, details: DetailsTab };

export function VaultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { propertyId } = route.params;
  const [tabName, setTabName] = useState('timeline');
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [isAdding, setIsAdding] = useState(false);
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible);
  // All three load at once, so that every tab is cached for use without a connection.
  const queries = {
    timeline: useTimelineQuery(propertyId),
    logbook: useLogbookQuery(propertyId, filters),
    details: usePropertyQuery(propertyId),
  };
  const property = queries.details.data;
  if (!property || queries.details.error?.status === 404) return <Screen query={queries.details} />;

  function selectTab(name) {
    if (name !== tabName) setFilters(EMPTY_FILTERS);
    setTabName(name);
  }

  const Tab = TABS[tabName];
  const header = (
    <>
      {/* Without the cover, search results fit above the keyboard. */}
      {!isKeyboardOpen && <VaultCover property={property} />}
      <SegmentedControl
        options={Object.keys(TABS).map((value) => ({ value, label: t(`vault.tabs.${value}`) }))}
        value={tabName}
        onChange={selectTab}
      />
    </>
  );
  return (
    <ScreenFrame
      title={property.name}
      query={queries[tabName]}
      headerAction={
        <IconButton
          icon="create-outline"
          label={t('vault.editProperty')}
          onPress={() => navigation.navigate('PropertyForm', { propertyId })}
        />
      }
      footer={
        !isKeyboardOpen && (
          <Button icon="add" label={t('vault.add.title')} onPress={() => setIsAdding(true)} />
        )
      }
    >
      <Tab
        property={property}
        query={queries[tabName]}
        header={header}
        filters={filters}
        onFiltersChange={setFilters}
      />
      <AdditionSheet propertyId={propertyId} isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </ScreenFrame>
  );
}
