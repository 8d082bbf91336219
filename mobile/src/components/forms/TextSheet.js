import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Input } from './Input';
import { findRuleViolation } from './validation';
import { useDraft } from '../../queries/drafts';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { useAction } from '../common/useAction';

/** The sheet's content. It holds the text itself, so that the cursor keeps up with the typing. */
function TextForm({
  message,
  label,
  rules,
  draftName,
  initialText = '',
  submitProps,
  onSubmit,
  onClose,
}) {
  const { t } = useTranslation();
  const { draft: text, setDraft, clearDraft } = useDraft(draftName, initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const violation = findRuleViolation(t, text, rules);
  const submission = useAction(async () => {
    setHasSubmitted(true);
    if (violation) return;
    await onSubmit(text.trim());
    await clearDraft();
    onClose();
  });
  return (
    <>
      <AppText color="textSecondary">{message}</AppText>
      {text !== undefined && (
        <Input
          multiline
          label={label}
          value={text}
          errorMessage={hasSubmitted ? violation : undefined}
          onChangeText={setDraft}
        />
      )}
      <Button {...submitProps} {...submission} />
    </>
  );
}

/** Asks for one text. Closing the sheet or the app keeps what was typed, under `draftName`. */
export function TextSheet({ isOpen, title, ...formProps }) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={formProps.onClose}>
      <TextForm {...formProps} />
    </Sheet>
  );
}
