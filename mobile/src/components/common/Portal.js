import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

const PortalContext = createContext(null);

/**
 * Draws portals above `children`. Native modals are avoided because iOS shows only one at a time,
 * which would keep a sheet from opening a confirmation, the camera or a system picker.
 */
export function PortalHost({ children }) {
  const [contents, setContents] = useState({});
  const setContent = useCallback((id, content) => {
    setContents((current) => {
      const { [id]: _removed, ...others } = current;
      return content ? { ...current, [id]: content } : others;
    });
  }, []);
  const entries = Object.entries(contents);
  return (
    <PortalContext value={setContent}>
      {/* Without `collapsable`, a change of `aria-hidden` would reparent the native views inside. */}
      <View collapsable={false} style={styles.content} aria-hidden={entries.length > 0}>
        {children}
      </View>
      {entries.map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          role="dialog"
          aria-hidden={index < entries.length - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </PortalContext>
  );
}

/** Covers the screen while it is mounted. Android's back and VoiceOver's escape call `onClose`. */
export function Portal({ onClose, children }) {
  const id = useId();
  const setContent = useContext(PortalContext);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useLayoutEffect(() => {
    setContent(
      id,
      <View collapsable={false} style={styles.content} onAccessibilityEscape={() => onClose()}>
        {children}
      </View>,
    );
  }, [id, children, onClose, setContent]);
  useLayoutEffect(() => () => setContent(id, null), [id, setContent]);
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription?.remove();
  }, []);
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
