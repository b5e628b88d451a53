import { tableSchema, type ColumnSchema, type TableSchema } from '@nozbe/watermelondb';

export interface Entity {
  readonly id: string;
}

export type Row = Readonly<Record<string, unknown>>;

/** The storage type of a field. `?` marks a nullable column; `json` also holds null. */
type FieldType<Value> = [NonNullable<Value>] extends [string]
  ? null extends Value
    ? 'string?'
    : 'string'
  : [NonNullable<Value>] extends [number]
    ? null extends Value
      ? 'number?'
      : 'number'
    : [Value] extends [boolean]
      ? 'boolean'
      : 'json';

const COLUMN_TYPES = {
  string: { type: 'string' },
  'string?': { type: 'string', isOptional: true },
  number: { type: 'number' },
  'number?': { type: 'number', isOptional: true },
  boolean: { type: 'boolean' },
  json: { type: 'string', isOptional: true },
} as const;

type AnyFieldType = keyof typeof COLUMN_TYPES;

interface TableDefinition<T extends Entity, DerivedField extends string> {
  readonly name: string;
  /** Every field except `id`. Its column name is the field name in snake_case. */
  readonly fields: { readonly [Field in Exclude<keyof T, 'id'>]: FieldType<T[Field]> };
  readonly indexedFields?: readonly (keyof T)[];
  /** Write-only string columns for filtering and sorting, recomputed on every write. */
  readonly derivedFields?: {
    readonly names: readonly DerivedField[];
    readonly deriveValues: (entity: T) => Readonly<Record<DerivedField, string>>;
  };
}

export interface Table<T extends Entity> {
  readonly name: string;
  readonly schema: TableSchema;
  toRow(entity: T): Row;
  toEntity(row: Row): T;
}

function toSnakeCase(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function encodeValue(type: AnyFieldType, value: unknown): unknown {
  return type === 'json' && value !== null ? JSON.stringify(value) : value;
}

function decodeValue(type: AnyFieldType, value: unknown): unknown {
  // SQLite returns a boolean as 0 or 1.
  if (type === 'boolean') return Boolean(value);
  return type === 'json' && typeof value === 'string' ? JSON.parse(value) : value;
}

/** Derives a table's schema and its row mapping from one list of fields, checked against `T`. */
export function defineTable<T extends Entity, DerivedField extends string = never>(
  definition: TableDefinition<T, DerivedField>,
): Table<T> {
  const { name, indexedFields = [], derivedFields } = definition;
  const derivedColumns = (derivedFields?.names ?? []).map((fieldName) => ({
    fieldName,
    columnName: toSnakeCase(fieldName),
  }));
  const fields = Object.entries<AnyFieldType>(definition.fields).map(([fieldName, type]) => ({
    fieldName: fieldName as keyof T & string,
    columnName: toSnakeCase(fieldName),
    type,
  }));
  const columns: ColumnSchema[] = [
    ...fields.map(({ fieldName, columnName, type }) => ({
      name: columnName,
      ...COLUMN_TYPES[type],
      isIndexed: indexedFields.includes(fieldName),
    })),
    ...derivedColumns.map(({ columnName }) => ({ name: columnName, ...COLUMN_TYPES.string })),
  ];

  return {
    name,
    schema: tableSchema({ name, columns }),
    toRow(entity) {
      const row: Record<string, unknown> = { id: entity.id };
      for (const { fieldName, columnName, type } of fields) {
        row[columnName] = encodeValue(type, entity[fieldName]);
      }
      const derivedValues = derivedFields?.deriveValues(entity);
      for (const { fieldName, columnName } of derivedColumns) {
        row[columnName] = derivedValues?.[fieldName];
      }
      return row;
    },
    toEntity(row) {
      const entity: Record<string, unknown> = { id: row.id };
      for (const { fieldName, columnName, type } of fields) {
        entity[fieldName] = decodeValue(type, row[columnName]);
      }
      // TableDefinition requires every field of T, so the object is complete.
      return entity as T;
    },
  };
}
