import { acceptQuote, declineQuote } from '../services/quotes';
import { useApiMutation } from './base';

export function useAcceptQuoteMutation() {
  return useApiMutation({ sendData: acceptQuote, resources: ['requests'] });
}

export function useDeclineQuoteMutation() {
  return useApiMutation({ sendData: declineQuote, resources: ['requests'] });
}
