import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { observeVisitContacts } from '../../database/contacts';
import { parseQrPayload, type QrPayload } from '../../domain/contact/parseQrPayload';
import { EMPTY_CONTACT_DETAILS, getContactLabel } from '../../domain/visit/visitContact';
import { useQuery } from '../../hooks';
import { Badge, Button, Card, IconButton, spacing, Text } from '../../ui';

interface QrCodePromptProps {
  visitId: string;
  qrPayload: string;
  disabled: boolean;
  onSave: () => void;
  onDismiss: () => void;
}

function getPreviewText(content: QrPayload): string | null {
  if (content.kind === 'wechat') return null;
  if (content.kind === 'text') return content.text;
  return getContactLabel({ ...EMPTY_CONTACT_DETAILS, ...content.fields });
}

/** Overlays the camera preview with a detected code. Nothing is saved until the user asks. */
export function QrCodePrompt({
  visitId,
  qrPayload,
  disabled,
  onSave,
  onDismiss,
}: QrCodePromptProps) {
  const { t } = useTranslation();
  const content = useMemo(() => parseQrPayload(qrPayload), [qrPayload]);
  const contacts = useQuery(observeVisitContacts, visitId);
  if (!contacts) return null;

  return (
    <Card aria-live="polite" style={styles.prompt}>
      <View style={styles.text}>
        <Text weight="semibold">{t(`contacts.qr.kinds.${content.kind}`)}</Text>
        <Text variant="footnote" color="textSecondary" numberOfLines={3}>
          {getPreviewText(content) ?? t('contacts.qr.wechatHint')}
        </Text>
      </View>
      {contacts.some((contact) => contact.qrPayload === qrPayload) ? (
        <Badge tone="success" icon={Check} label={t('contacts.qr.saved')} />
      ) : (
        <Button size="small" label={t('common.save')} disabled={disabled} onPress={onSave} />
      )}
      <IconButton icon={X} label={t('common.close')} onPress={onDismiss} />
    </Card>
  );
}

const styles = StyleSheet.create({
  prompt: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
});
