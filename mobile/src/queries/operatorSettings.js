import { useApiMutation, useApiQuery } from './base';
import {
  fetchOperatorSettings,
  operatorSettingsKeys,
  updateOperatorSettings,
} from '../services/operatorSettings';

export function useOperatorSettingsQuery() {
  return useApiQuery({ queryKey: operatorSettingsKeys.all, fetchData: fetchOperatorSettings });
}

export function useUpdateOperatorSettingsMutation() {
  return useApiMutation({ sendData: updateOperatorSettings, resources: ['operator-settings'] });
}
