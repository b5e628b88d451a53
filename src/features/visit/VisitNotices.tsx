import { useNavigation } from '@react-navigation/native';
import BuildingComplex from 'lucide-react-native/icons/building-complex';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import type { VisitRecord } from '../../domain/visit/visitRecord';
import { Banner, ListGroup, ListRow } from '../../ui';
import { PermissionBanner } from '../permissions';
import { CompanySuggestions } from '../visitCompany';
import { LowStorageBanner } from './LowStorageBanner';
import type { VisitRecording } from './useVisitRecording';

interface VisitNoticesProps {
  record: VisitRecord;
  recording: VisitRecording;
}

export function VisitNotices({ record, recording }: VisitNoticesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { visit, exhibitor, clips, photos, contacts } = record;
  const { isMicrophoneDenied, isSpeechDenied } = recording;
  const exhibitorNote = exhibitor?.note.trim();
  const isUnnamed = visit.companyName.trim() === '';

  return (
    <>
      {isMicrophoneDenied && <PermissionBanner kind="microphone" />}
      {isSpeechDenied && !isMicrophoneDenied && <PermissionBanner kind="speech" />}
      <LowStorageBanner mediaCount={clips.length + photos.length} />
      {exhibitorNote ? (
        <Banner icon={NotebookPen} title={t('exhibitors.note.title')} message={exhibitorNote} />
      ) : null}
      {!exhibitor && (
        <CompanySuggestions record={record}>
          {isUnnamed && (
            <ListGroup>
              <ListRow
                icon={BuildingComplex}
                title={t('visit.company.prompt')}
                subtitle={contacts.length === 0 ? t('visit.company.hint') : undefined}
                onPress={() => navigation.navigate('VisitCompany', { visitId: visit.id })}
              />
            </ListGroup>
          )}
        </CompanySuggestions>
      )}
    </>
  );
}
