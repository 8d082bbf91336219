import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { BrandGradient } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Column, Row } from '../../components/common/Layout';
import { HouseScene } from '../../components/illustrations/HouseScene';
import { RADII, SPACING } from '../../styles/tokens';

const BENEFIT_ICONS = { vetted: 'shield-checkmark', price: 'pricetag', photos: 'camera' };

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <BrandGradient style={styles.fill}>
      {useIsFocused() && <StatusBar style="light" />}
      <SafeAreaView style={styles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText variant="title" color="onBrand">
            Jacaranda
          </AppText>
          <HouseScene style={styles.scene} />
          <AppText variant="display" color="onBrand" role="heading">
            {t('auth.welcome.title')}
          </AppText>
          <Column gap="sm">
            {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
              <Row key={benefit}>
                <Icon name={icon} color="onBrand" />
                <AppText color="onBrand">{t(`auth.welcome.${benefit}`)}</AppText>
              </Row>
            ))}
          </Column>
        </ScrollView>
        <Column gap="sm" style={styles.actions}>
          <Button
            variant="inverse"
            label={t('auth.createAccount')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            variant="inverseOutline"
            label={t('auth.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </Column>
      </SafeAreaView>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: SPACING.lg, padding: SPACING.screen },
  scene: { aspectRatio: 3 / 2, borderRadius: RADII.hero },
  actions: { padding: SPACING.screen },
});
