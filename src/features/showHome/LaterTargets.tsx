import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { joinDetails } from '../../i18n';
import { BoothBadge, ListGroup, ListRow, SectionHeader } from '../../ui';

const MAX_VISIBLE_TARGET_COUNT = 3;

export function LaterTargets({ targets }: { targets: readonly Exhibitor[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (targets.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('showHome.laterTargets')} />
      <ListGroup>
        {targets.slice(0, MAX_VISIBLE_TARGET_COUNT).map((target) => (
          <ListRow
            key={target.id}
            title={target.name}
            subtitle={joinDetails([target.categories[0], target.country])}
            leading={<BoothBadge hall={target.hallName} booth={target.boothCode} status="target" />}
            onPress={() => navigation.navigate('ExhibitorDetail', { exhibitorId: target.id })}
          />
        ))}
      </ListGroup>
    </View>
  );
}
