import { useState } from 'react';

import { Avatar } from '../src/components/common/Avatar';
import { Button } from '../src/components/common/Button';
import { ListRow } from '../src/components/common/ListRow';
import { Sheet } from '../src/components/common/Sheet';
import { useApiQuery } from '../src/queries/base';

export function TestLoginPicker({ onSelect }) {
  const [isOpen, setIsOpen] = useState(false);
  const { data: logins } = useApiQuery({
    queryKey: ['dev', 'logins'],
    fetchData: (api) => api.get('/dev/logins'),
  });
  return (
    <>
      <Button variant="text" icon="flask" label="Test logins" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="Test logins" onClose={() => setIsOpen(false)}>
        {logins?.map(({ name, role, email, password }) => (
          <ListRow
            key={email}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={role}
            onPress={() => {
              setIsOpen(false);
              onSelect({ email, password });
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
