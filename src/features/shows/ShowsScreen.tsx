import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Import from 'lucide-react-native/icons/import';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { observeShowSummaries } from '../../database/showSummaries';
import { useAction, useQuery } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { BottomBar, Button, IconButton, radii, ScrollScreen, Skeleton, Text } from '../../ui';
import { ActiveVisitBar } from '../activeVisit';
import { useOptionPicker } from '../optionPicker';
import { useImportPack, useIncomingFiles } from '../packImport';
import { ShowList } from './ShowList';
import { ShowsEmptyState } from './ShowsEmptyState';

export function ShowsScreen({ navigation }: ScreenProps<'Shows'>) {
  const { t } = useTranslation();
  const summaries = useQuery(observeShowSummaries);
  const pickOption = useOptionPicker();
  const startImport = useImportPack();
  const isEmpty = summaries?.length === 0;
  useIncomingFiles();

  const openNewShowForm = () => navigation.navigate('ShowForm', {});

  const openAddMenu = useAction(async () => {
    const action = await pickOption({
      title: t('shows.addShow'),
      options: [
        {
          value: 'import',
          label: t('shows.importPack'),
          description: t('shows.importDescription'),
          icon: Import,
        },
        {
          value: 'create',
          label: t('shows.newShow'),
          description: t('shows.newShowDescription'),
          icon: CalendarPlus,
        },
      ],
    });
    if (action === 'import') startImport();
    if (action === 'create') openNewShowForm();
  });

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t('shows.title'),
      headerTitle: '',
      headerLeft: () => (
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      ),
      headerRight: isEmpty
        ? undefined
        : () => <IconButton icon={Plus} label={t('shows.addShow')} onPress={openAddMenu} />,
    });
  }, [navigation, t, isEmpty, openAddMenu]);

  const footer = isEmpty ? (
    <BottomBar variant="plain">
      <Button label={t('shows.importPack')} icon={Import} onPress={() => startImport()} />
      <Button label={t('shows.newShow')} variant="secondary" onPress={openNewShowForm} />
    </BottomBar>
  ) : (
    <ActiveVisitBar />
  );

  return (
    <ScrollScreen aria-busy={!summaries} footer={footer}>
      <Text role="heading" variant="largeTitle">
        {t('shows.title')}
      </Text>
      {!summaries && <Skeleton height={186} radius={radii.card} />}
      {summaries && (isEmpty ? <ShowsEmptyState /> : <ShowList summaries={summaries} />)}
    </ScrollScreen>
  );
}
