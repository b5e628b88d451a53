import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { detectScriptLanguage } from '../../domain/language/detectScriptLanguage';
import { selectListedCategories } from '../../domain/search/selectListedCategories';
import { joinDetails } from '../../i18n';
import { Icon, Pressable } from '../../ui';
import { HighlightedText } from '../search';
import { ExhibitorBoothBadge } from './ExhibitorBoothBadge';
import { rowStyles } from './rowStyles';
import { TargetToggle } from './TargetToggle';

interface ExhibitorRowProps {
  exhibitor: Exhibitor;
  terms?: readonly string[];
  /** Replaces the default action, which opens the exhibitor's details. */
  onSelect?: (exhibitor: Exhibitor) => void;
}

/** Compares props by value, because every query result holds new objects. */
export const ExhibitorRow = memo(function ExhibitorRow({
  exhibitor,
  terms = [],
  onSelect,
}: ExhibitorRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, localName, hallName, boothCode, country, categories, isVisited } = exhibitor;
  const listedCategories = selectListedCategories(categories, terms);
  const details = joinDetails([country, listedCategories.join(', ')]);

  function selectExhibitor() {
    Keyboard.dismiss();
    if (onSelect) onSelect(exhibitor);
    else navigation.navigate('ExhibitorDetail', { exhibitorId: exhibitor.id });
  }

  return (
    <View style={rowStyles.row}>
      <Pressable
        aria-label={joinDetails([
          name,
          localName,
          hallName,
          boothCode,
          isVisited && t('exhibitors.filters.visited'),
          details,
        ])}
        onPress={selectExhibitor}
        style={rowStyles.content}
      >
        <ExhibitorBoothBadge exhibitor={exhibitor} terms={terms} />
        <View style={rowStyles.text}>
          <HighlightedText
            text={name}
            language={detectScriptLanguage(name)}
            terms={terms}
            weight="semibold"
            numberOfLines={2}
          />
          {localName ? (
            <HighlightedText
              text={localName}
              language={detectScriptLanguage(localName)}
              terms={terms}
              variant="footnote"
              numberOfLines={1}
            />
          ) : null}
          {(isVisited || details !== '') && (
            <View style={rowStyles.details}>
              {isVisited && <Icon icon={CircleCheck} size={16} color="success" />}
              <HighlightedText
                text={details || t('exhibitors.filters.visited')}
                terms={terms}
                variant="footnote"
                color="textSecondary"
                numberOfLines={1}
                style={rowStyles.detailsText}
              />
            </View>
          )}
        </View>
      </Pressable>
      <TargetToggle exhibitor={exhibitor} style={rowStyles.toggle} />
    </View>
  );
}, isDeepEqual);
