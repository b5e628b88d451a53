import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Show } from '../../domain/show/show';
import { ListGroup, SectionHeader } from '../../ui';
import { ReadinessRow } from '../offlineReadiness';
import { LanguageRow } from './LanguageRow';

/** `children` are additional rows. */
export function PreparationSection({ show, children }: { show: Show; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader title={t('showHome.preparation')} />
      <ListGroup>
        <LanguageRow show={show} />
        <ReadinessRow show={show} />
        {children}
      </ListGroup>
    </View>
  );
}
