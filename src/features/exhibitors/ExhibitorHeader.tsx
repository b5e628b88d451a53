import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { detectScriptLanguage } from '../../domain/language/detectScriptLanguage';
import { Badge, spacing, Text } from '../../ui';

const MAX_LARGE_TITLE_LENGTH = 32;
/** Full-width characters that fit one line of the large title on a 360 pt screen. */
const MAX_LARGE_CJK_TITLE_LENGTH = 10;
const CJK_CHARACTER = /[\u3040-\u9fff\uac00-\ud7af]/;

export function ExhibitorHeader({ exhibitor }: { exhibitor: Exhibitor }) {
  const { t } = useTranslation();
  const { name, localName, isTarget, isVisited } = exhibitor;
  const maxLargeLength = CJK_CHARACTER.test(name)
    ? MAX_LARGE_CJK_TITLE_LENGTH
    : MAX_LARGE_TITLE_LENGTH;
  const isManual = exhibitor.source === 'manual';
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        language={detectScriptLanguage(name)}
        variant={name.length > maxLargeLength ? 'title' : 'largeTitle'}
        selectable
      >
        {name}
      </Text>
      {localName ? (
        <Text color="textSecondary" language={detectScriptLanguage(localName)} selectable>
          {localName}
        </Text>
      ) : null}
      {(isTarget || isVisited || isManual) && (
        <View style={styles.badges}>
          {isTarget && <Badge label={t('exhibitors.detail.target')} tone="warning" icon={Star} />}
          {isVisited && (
            <Badge label={t('exhibitors.filters.visited')} tone="success" icon={Check} />
          )}
          {isManual && <Badge label={t('exhibitors.detail.manual')} tone="neutral" icon={Pencil} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingBottom: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xs },
});
