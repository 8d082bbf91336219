import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput } from 'react-native';

import { useWriteQueue } from '../../context/DataContext';
import { useDependencies } from '../../context/DependenciesContext';
import { useOverlays } from '../../context/OverlayContext';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { useDraft } from '../../queries/drafts';
import { useQueuedMessages, useSendMessage } from '../../queries/messages';
import { getInputRules } from '../../services/apiRules';
import { RADII, SIZES, SPACING, TYPOGRAPHY } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { CardRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { useAction } from '../common/useAction';
import { useAnnouncement } from '../common/useAnnouncement';

const MAX_PHOTO_COUNT = 5;
const MAX_INPUT_HEIGHT = 140;
const { maxLength: MAX_MESSAGE_LENGTH } = getInputRules('MessageInput').text;

function AttachmentButton({ sendMessage }) {
  const { t } = useTranslation();
  const { photoLibrary, documents } = useDependencies();
  const { capturePhoto } = useOverlays();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sources = [
    { name: 'camera', icon: 'camera', pickFiles: async () => [await capturePhoto({})] },
    { name: 'photos', icon: 'images', pickFiles: () => photoLibrary.pickPhotos(MAX_PHOTO_COUNT) },
    { name: 'file', icon: 'document', pickFiles: async () => [await documents.pickDocument()] },
  ];
  const attachment = useAction(async (pickFiles) => {
    setIsSheetOpen(false);
    for (const file of await pickFiles()) if (file) await sendMessage({ file });
  });

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <IconButton icon="attach" label={t('chat.attach')} onPress={openSheet} />
      <Sheet isOpen={isSheetOpen} title={t('chat.attach')} onClose={() => setIsSheetOpen(false)}>
        {sources.map(({ name, icon, pickFiles }) => (
          <CardRow
            key={name}
            icon={icon}
            title={t(`chat.sources.${name}`)}
            onPress={() => attachment.onPress(pickFiles)}
          />
        ))}
      </Sheet>
    </>
  );
}

/** The thread's draft. The refused message `operationId` leaves the queue and is appended to it. */
function useMessageDraft(threadId, operationId) {
  const queue = useWriteQueue();
  const draftState = useDraft(`message:${threadId}`, '');
  const { draft, setDraft } = draftState;
  const operation = useQueuedMessages(threadId).find(
    ({ id, status }) => id === operationId && status === 'failed',
  );
  const restoredIdRef = useRef();
  useEffect(() => {
    if (draft === undefined || !operation || restoredIdRef.current === operation.id) return;
    restoredIdRef.current = operation.id;
    setDraft([draft, operation.body.text].filter(Boolean).join('\n'));
    queue.discardOperation(operation.id);
  }, [draft, setDraft, operation, queue]);
  return draftState;
}

/** Holds the draft, which survives a restart and is cleared only once its message is stored. */
export function Composer({ threadId, operationId }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { draft = '', setDraft, clearDraft } = useMessageDraft(threadId, operationId);
  const sendMessage = useSendMessage(threadId);
  const text = draft.trim();
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;
  const lengthMessage = t('common.validation.maxLength', { max: MAX_MESSAGE_LENGTH });
  useAnnouncement(isTooLong && lengthMessage);
  const sending = useAction(async () => {
    await sendMessage({ text });
    await clearDraft();
  });

  return (
    <Column gap="xs" style={styles.composer}>
      {isTooLong && (
        <AppText variant="caption" color="errorForeground" role="alert">
          {lengthMessage}
        </AppText>
      )}
      <Row gap="sm" align="flex-end">
        <AttachmentButton sendMessage={sendMessage} />
        <TextInput
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.brand}
          keyboardAppearance={scheme}
        />
        <IconButton
          icon="arrow-up"
          label={t('chat.send')}
          color="onBrand"
          style={styles.send}
          disabled={!text || isTooLong}
          onPress={sending.onPress}
        />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: {
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.gap,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    fieldSizing: 'content',
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  send: { backgroundColor: colors.brand },
}));
