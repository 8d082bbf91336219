import { useController } from 'react-hook-form';

import { Card } from '../common/Card';
import { SwitchRow } from '../common/ListRow';

export function SwitchField({ form, name, ...rowProps }) {
  const { field } = useController({ control: form.control, name });
  return (
    <Card>
      <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />
    </Card>
  );
}
