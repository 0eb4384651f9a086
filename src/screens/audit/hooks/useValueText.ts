import { useTranslation } from 'react-i18next';

import type { EntityName, PartySnapshot, Point2 } from '@/api/generated/schema';
import { getFieldFormat, REFERENCED_ENTITIES } from '@/domain/audit/fields';
import { listEdges } from '@/domain/roof/polygon';
import { getDistance3 } from '@/domain/roof/vector';
import { useFormat } from '@/i18n';
import { useRecords } from '@/sync';

import { useLabelLookup } from './useLabelLookup';
import type { RecordNames } from './useRecordNames';

const ENUM_KEY_PREFIXES: Record<string, string> = {
  role: 'common:role',
  incomeBracket: 'common:incomeBracket',
  housingType: 'common:housingType',
  tableName: 'sheetLibrary:tables.names',
  certificateClass: 'audit:values',
  bonusCode: 'audit:values',
  panelOrientation: 'audit:values',
  daytimeShareSource: 'audit:values',
};

const USER_FIELDS = ['closedBy', 'invitedBy', 'createdBy'];
const OPAQUE_FIELDS = ['logo', 'xmlFileUri', 'fileUri', 'sheetId'];

function getPerimeter(vertices: readonly Point2[]): number {
  const points = vertices.map((vertex) => ({ z: 0, ...vertex }));
  return listEdges(points).reduce((sum, [start, end]) => sum + getDistance3(start, end), 0);
}

/** Returns a function that formats a field's value on one line. It never gives JSON or an id. */
export function useValueText({ getName }: RecordNames) {
  const { t } = useTranslation(['audit', 'common']);
  const format = useFormat();
  const findLabel = useLabelLookup();
  const members = useRecords('member');
  const formatPrice = (price: string, unit: string) => `${format.price(price)}/${unit}`;

  /** The contract's field names end in their unit. */
  function formatQuantity(field: string, value: string): string | undefined {
    if (field.endsWith('Cumac')) return format.quantity(value, 'kWh cumac', 4);
    if (field.endsWith('PerMWhc')) return formatPrice(value, 'MWhc');
    if (/^(buy|sell)Price$/.test(field)) return formatPrice(value, 'kWh');
    if (/^amount$|(Amount|Cost|Savings|Income)$/.test(field)) return format.money(value);
    if (field.endsWith('Pct')) return format.percent(value, 2);
    if (field.endsWith('KWh')) return format.quantity(value, 'kWh');
    if (field.endsWith('M')) return format.quantity(value, 'm', 3);
    if (field === 'kWp') return format.quantity(value, t('units.kWp'), 2);
    if (field === 'panelWp') return format.quantity(value, t('units.Wp'));
    if (field === 'tilt' || field === 'azimuth') return `${format.number(value, 1)}°`;
    if (field === 'precarityFactor') return `× ${format.number(value, 4)}`;
    if (field === 'paybackYears') return format.number(value, 1);
    if (field === 'sortIndex') return format.number(Number(value) + 1);
    return undefined;
  }

  function formatStructure(field: string, value: object): string {
    if (field === 'vertices') {
      const vertices = value as Point2[];
      const perimeter = format.quantity(getPerimeter(vertices), 'm', 2);
      return t('values.outline', { count: vertices.length, perimeter });
    }
    if (field === 'partySnapshot') {
      const { name, pricePerMWhc } = value as PartySnapshot;
      return `${name} · ${formatPrice(pricePerMWhc, 'MWhc')}`;
    }
    return t('values.present');
  }

  function formatText(entity: EntityName, field: string, text: string): string {
    const fieldFormat = getFieldFormat(entity, field);
    if (fieldFormat === 'date') return format.date(text);
    if (fieldFormat === 'date-time') return format.dateTime(text);
    if (field === 'siren' || field === 'siret') return format.siren(text);
    if (USER_FIELDS.includes(field) && !text.includes('@')) {
      return members.find(({ userId }) => userId === text)?.email ?? t('values.formerMember');
    }
    if (OPAQUE_FIELDS.includes(field) || fieldFormat === 'uuid') return t('values.present');
    const statusKind = entity === 'grantApplication' ? 'grant' : entity;
    const keyPrefix = field === 'status' ? `common:status.${statusKind}` : ENUM_KEY_PREFIXES[field];
    return (keyPrefix && findLabel(`${keyPrefix}.${text}`)) ?? formatQuantity(field, text) ?? text;
  }

  return (entity: EntityName, field: string, value: NonNullable<unknown>): string => {
    const referencedEntity = REFERENCED_ENTITIES[field];
    if (referencedEntity) {
      const ids = [value].flat() as string[];
      if (ids.length > 1) return format.number(ids.length);
      return getName(referencedEntity, ids[0]) || t('values.deletedRecord');
    }
    if (typeof value === 'boolean') return t(value ? 'common:yes' : 'common:no');
    return typeof value === 'object'
      ? formatStructure(field, value)
      : formatText(entity, field, String(value));
  };
}
