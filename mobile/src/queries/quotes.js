import { useApiMutation } from './base';
import { acceptQuote, declineQuote } from '../services/quotes';

export function useAcceptQuoteMutation() {
  return useApiMutation({ sendData: acceptQuote, resources: ['requests'] });
}

export function useDeclineQuoteMutation() {
  return useApiMutation({ sendData: declineQuote, resources: ['requests'] });
}
