import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';

/** `step` comes from getRequestStep or getVisitStep. It returns to a form that is already open. */
export function NextStepButton({ step }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [name, params] = step.route;
  return (
    <Button
      icon={name === 'QuoteEditor' ? 'document-text' : 'calendar'}
      label={t(`support.actions.${step.action}`)}
      onPress={() => navigation.navigate(name, params, { pop: true })}
    />
  );
}
