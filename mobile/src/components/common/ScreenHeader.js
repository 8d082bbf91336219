import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { SIZES, SPACING } from '../../styles/tokens';

export function TabHeader({ title, eyebrow, headerAction }) {
  return (
    <Row style={styles.header}>
      <Column flex gap="none">
        {Boolean(eyebrow) && <AppText variant="caption">{eyebrow}</AppText>}
        <AppText variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
      </Column>
      {headerAction}
    </Row>
  );
}

export function StackHeader({ title, headerAction, isDismissible, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        icon={isDismissible ? 'close' : 'chevron-back'}
        label={t(isDismissible ? 'common.close' : 'common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <AppText
        variant="section"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{headerAction}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.thumbnail,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  action: { minWidth: SIZES.touchTarget },
});
