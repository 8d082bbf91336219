import { billingScreens } from './billing';
import { careScreens } from './care';
import { chatScreens } from './chat';
import { jobScreens } from './jobs';
import { operatorScreens } from './operator';
import { planScreens } from './plans';
import { supportScreens } from './support';
import { vaultScreens } from './vault';

// Each group maps route names to screens, under `shared`, `owner`, `crew` and `support`.
const GROUPS = [
  jobScreens,
  chatScreens,
  vaultScreens,
  billingScreens,
  planScreens,
  careScreens,
  supportScreens,
  operatorScreens,
];

export function collectScreens(role) {
  return Object.assign({}, ...GROUPS.flatMap((group) => [group.shared, group[role]]));
}
