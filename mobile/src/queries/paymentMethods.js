import { useApiMutation, useApiQuery, usePagedQuery } from './base';
import { useDependencies } from '../context/DependenciesContext';
import * as methodService from '../services/paymentMethods';
import { CARD_RETURN_URL, paymentMethodKeys } from '../services/paymentMethods';

const PAGE_SIZE = 100;
const resources = ['payment-methods'];

export function usePaymentMethodsQuery() {
  return usePagedQuery({
    queryKey: paymentMethodKeys.list,
    fetchPage: (api, page) => methodService.fetchPaymentMethods(api, { ...page, limit: PAGE_SIZE }),
  });
}

export function useCountriesQuery() {
  return useApiQuery({
    queryKey: paymentMethodKeys.countries,
    fetchData: methodService.fetchCountries,
    select: (page) => page.items,
    dependsOn: ['me'],
    isPersisted: false,
  });
}

/** Opens the gateway's card page. Resolves to the new method, or null if the owner saved none. */
export function useAddCardMutation() {
  const { system } = useDependencies();
  return useApiMutation({
    async sendData(api) {
      const setup = await methodService.createCardSetup(api);
      await system.openBrowserSession(setup.url, CARD_RETURN_URL);
      try {
        return await methodService.completeCardSetup(api, setup.id);
      } catch (error) {
        if (error.code === 'card_setup_incomplete') return null;
        throw error;
      }
    },
    resources,
  });
}

export function useSignMandateMutation() {
  return useApiMutation({ sendData: methodService.signMandate, resources });
}

export function useSetDefaultMethodMutation() {
  return useApiMutation({ sendData: methodService.setDefaultMethod, resources });
}

export function useRemoveMethodMutation() {
  return useApiMutation({
    sendData: methodService.removeMethod,
    resources: [...resources, 'invoices'],
  });
}
