import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Input, InputButton } from './Input';

const DEBOUNCE_MS = 250;

/** Holds the typed text itself, so that typing re-renders nothing else until `onSearch` fires. */
export function SearchInput({ onSearch, ...inputProps }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const reportSearch = useEffectEvent(() => onSearch(text.trim()));

  useEffect(() => {
    const timer = setTimeout(() => reportSearch(), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <Input
      icon="search"
      value={text}
      onChangeText={setText}
      returnKeyType="search"
      autoCorrect={false}
      maxLength={100}
      trailing={
        text !== '' && (
          <InputButton icon="close-circle" label={t('common.clear')} onPress={() => setText('')} />
        )
      }
      {...inputProps}
    />
  );
}
