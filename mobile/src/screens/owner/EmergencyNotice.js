import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { useAction } from '../../components/common/useAction';
import { useDependencies } from '../../context/DependenciesContext';
import { useCatalogueQuery } from '../../queries/catalogue';

const EMERGENCY_SERVICES_NUMBER = '112';

export function EmergencyNotice() {
  const { t } = useTranslation();
  const { system } = useDependencies();
  const calling = useAction(system.callPhoneNumber);
  const phoneNumbers = [useCatalogueQuery().data?.operatorPhone, EMERGENCY_SERVICES_NUMBER].filter(
    Boolean,
  );
  return (
    <Banner tone="error" icon="warning" message={t('newRequest.emergency')}>
      {phoneNumbers.map((number) => (
        <Button
          key={number}
          isCompact
          variant="secondary"
          icon="call"
          label={t('newRequest.call', { number })}
          onPress={() => calling.onPress(number)}
        />
      ))}
    </Banner>
  );
}
