import type { AuditEntry } from '@/api/generated/schema';

import { toLocalDate } from '../dates';

export type Fields = Record<string, unknown>;

/** The entries that one write left for one record. */
export interface AuditEvent extends Omit<AuditEntry, 'field' | 'oldValue' | 'newValue'> {
  before: Fields;
  after: Fields;
}

export type AuditListItem = { id: string; day: string } | AuditEvent;

/** Each entry has its own time, and derived fields are written just after the user's. */
const MAX_WRITE_DURATION_MS = 1000;

function parseFields(field: string | null, text: string | null): Fields {
  const value: unknown = text === null ? null : JSON.parse(text);
  return field === null ? { ...(value as Fields | null) } : { [field]: value };
}

function isSameWrite(event: AuditEvent, entry: AuditEntry): boolean {
  return (
    entry.field !== null &&
    !(entry.field in event.after) &&
    entry.entityId === event.entityId &&
    entry.entity === event.entity &&
    entry.action === event.action &&
    entry.userId === event.userId &&
    entry.isSuperseded === event.isSuperseded &&
    Math.abs(Date.parse(entry.at) - Date.parse(event.at)) <= MAX_WRITE_DURATION_MS
  );
}

/** Merges neighbouring entries, keeping their order. A field that changed twice gives two events. */
export function groupAuditEntries(entries: readonly AuditEntry[]): AuditEvent[] {
  const events: AuditEvent[] = [];
  for (const entry of entries) {
    const { field, oldValue, newValue, ...common } = entry;
    const before = parseFields(field, oldValue);
    const after = parseFields(field, newValue);
    const lastEvent = events.at(-1);
    if (lastEvent && isSameWrite(lastEvent, entry)) {
      Object.assign(lastEvent.before, before);
      Object.assign(lastEvent.after, after);
    } else {
      events.push({ ...common, before, after });
    }
  }
  return events;
}

/** Puts a heading before the first event of each day, in the device's time zone. */
export function insertDayHeadings(events: readonly AuditEvent[]): AuditListItem[] {
  let previousDay: string | undefined;
  return events.flatMap((event) => {
    const day = toLocalDate(event.at);
    const isNewDay = day !== previousDay;
    previousDay = day;
    return isNewDay ? [{ id: `day-${event.id}`, day }, event] : [event];
  });
}

/** The last state of each record that `events` deletes, by id. It still names the record. */
export function indexDeletedRecords(events: readonly AuditEvent[]): Map<string, Fields> {
  const deletions = events.filter(({ action }) => action === 'delete');
  return new Map(deletions.map(({ entityId, before }) => [entityId, before]));
}
