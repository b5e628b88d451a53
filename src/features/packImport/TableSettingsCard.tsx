import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PackError } from '../../domain/pack/PackError';
import { detectTableSettings } from '../../domain/table/detectTableSettings';
import { COLUMN_FIELDS, type ColumnField, type TableSettings } from '../../domain/table/table';
import type { TableDraft } from '../../services/readImportFile';
import { Icon, ListGroup, ListRow } from '../../ui';
import {
  listColumnOptions,
  listEncodingOptions,
  listFirstRowOptions,
  listSheetOptions,
} from './settingOptions';
import { SettingRow } from './SettingRow';

interface TableSettingsCardProps {
  draft: TableDraft;
  onChangeSettings: (settings: TableSettings) => void;
  onChangeEncoding: (encoding: string) => void;
}

/** A column supplies one field, so the field that had `columnIndex` loses it. */
function assignColumn(
  settings: TableSettings,
  field: ColumnField,
  columnIndex: number | null,
): TableSettings {
  const columns = Object.fromEntries(
    Object.entries(settings.columns).filter(
      ([name, index]) => name !== field && index !== columnIndex,
    ),
  );
  return {
    ...settings,
    columns: columnIndex === null ? columns : { ...columns, [field]: columnIndex },
  };
}

export function TableSettingsCard({
  draft: { table, settings, result },
  onChangeSettings,
  onChangeEncoding,
}: TableSettingsCardProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(result instanceof PackError);
  const columnOptions = useMemo(() => listColumnOptions(t, table, settings), [t, table, settings]);

  return (
    <ListGroup>
      <ListRow
        aria-expanded={isExpanded}
        title={t('packImport.settings.title')}
        titleColor="accent"
        leading={<Icon icon={SlidersHorizontal} color="accent" />}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && table.sheets.length > 1 && (
        <SettingRow
          title={t('packImport.settings.sheet')}
          options={listSheetOptions(t, table)}
          value={settings.sheetIndex}
          onChange={(sheetIndex) => onChangeSettings(detectTableSettings(table, sheetIndex))}
        />
      )}
      {isExpanded && table.encoding !== null && (
        <SettingRow
          title={t('packImport.settings.encoding')}
          options={listEncodingOptions(t)}
          value={table.encoding}
          onChange={onChangeEncoding}
        />
      )}
      {isExpanded && settings.sheetIndex !== 'all' && (
        <SettingRow
          title={t('packImport.settings.firstRow')}
          options={listFirstRowOptions(t, table, settings.sheetIndex)}
          value={settings.headerRowCount}
          onChange={(headerRowCount) => onChangeSettings({ ...settings, headerRowCount })}
        />
      )}
      {isExpanded &&
        COLUMN_FIELDS.map((field) => (
          <SettingRow
            key={field}
            title={t(`packImport.fields.${field}`)}
            options={columnOptions}
            value={settings.columns[field] ?? null}
            onChange={(columnIndex) => onChangeSettings(assignColumn(settings, field, columnIndex))}
          />
        ))}
    </ListGroup>
  );
}
