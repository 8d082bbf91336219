import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../context/ThemeContext';
import { SIZES, SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { Row } from '../common/Layout';
import { Portal } from '../common/Portal';
import { useAnnouncement } from '../common/useAnnouncement';

export function MediaButton(props) {
  return <IconButton color="onBrand" style={useStyles().button} {...props} />;
}

/** The black full-screen frame of the camera and the photo viewer. */
export function MediaOverlay({ title, headerAction, controls, onClose, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <Portal onClose={() => onClose()}>
      <SafeAreaView style={styles.overlay}>
        <StatusBar style="light" />
        <Row style={styles.bar}>
          <MediaButton icon="close" label={t('common.close')} onPress={onClose} />
          <AppText variant="row" color="onBrand" align="center" style={styles.fill}>
            {title}
          </AppText>
          <View style={styles.action}>{headerAction}</View>
        </Row>
        <View style={styles.media}>{children}</View>
        <Row justify="center" gap="lg" style={styles.bar}>
          {controls}
        </Row>
      </SafeAreaView>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { flex: 1, backgroundColor: colors.photoBackdrop },
  bar: { padding: SPACING.screen },
  fill: { flex: 1 },
  media: { flex: 1, overflow: 'hidden' },
  action: { width: SIZES.touchTarget },
  button: { backgroundColor: colors.photoLabel },
}));
