import { Screen } from '../../../components/common/Screen';
import { usePropertiesQuery } from '../../../queries/properties';
import { FirstPropertyPrompt } from '../FirstPropertyPrompt';

/** Renders `children(properties)`, a whole screen, once the owner is known to have a property. */
export function PropertyGate({ title, children }) {
  const query = usePropertiesQuery();
  if (query.data?.length > 0) return children(query.data);
  return (
    <Screen isDismissible title={title} query={query}>
      {() => <FirstPropertyPrompt />}
    </Screen>
  );
}

export function buildPropertyOptions(properties) {
  return properties.map(({ id, name }) => ({ value: id, label: name, icon: 'home' }));
}
