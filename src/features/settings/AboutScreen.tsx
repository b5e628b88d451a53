import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { Card, ListGroup, ScrollScreen, SectionHeader, spacing, Text } from '../../ui';
import { LicenseRow } from './LicenseRow';
import licenses from './licenses.json';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  const { device } = useServices().platform;

  useLayoutEffect(
    () => navigation.setOptions({ title: t('settings.about.title') }),
    [navigation, t],
  );

  return (
    <ScrollScreen>
      <Card>
        <Text role="heading" variant="title">
          {t('settings.about.appName')}
        </Text>
        <Text selectable color="textSecondary">
          {t('settings.about.version', { version: device.getAppVersion() })}
        </Text>
      </Card>
      <View>
        <SectionHeader title={t('settings.about.translationTitle')} />
        <Card style={styles.notices}>
          <Text>{t('settings.about.onDevice')}</Text>
          <Text variant="footnote" color="textSecondary">
            {t(Platform.OS === 'ios' ? 'settings.about.apple' : 'settings.about.google')}
          </Text>
        </Card>
      </View>
      <View>
        <SectionHeader title={t('settings.about.licensesTitle')} />
        <ListGroup>
          {licenses.map((entry) => (
            <LicenseRow key={entry.packageNames[0]} {...entry} />
          ))}
        </ListGroup>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.md } });
