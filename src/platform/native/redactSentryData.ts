import type { Breadcrumb, ErrorEvent, Exception } from '@sentry/react-native';

// Client data cannot be recognised in free text. These functions therefore copy only the fields
// that hold none, and drop every message.

export const SCREEN_BREADCRUMB_CATEGORY = 'screen';

export function redactBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
  const { category, type, level, timestamp, data } = breadcrumb;
  if (category === SCREEN_BREADCRUMB_CATEGORY) return breadcrumb;
  if (type !== 'http') return null;
  const [url] = String(data?.url).split(/[?#]/);
  const request = { url, method: data?.method, status_code: data?.status_code };
  return { category, type, level, timestamp, data: request };
}

function redactException({ type, mechanism, stacktrace }: Exception): Exception {
  // A line of a multi-line message can be parsed as a frame, but it has no column.
  const frames = stacktrace?.frames?.filter((frame) => frame.colno !== undefined);
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames && { frames },
  };
}

export function redactEvent(event: ErrorEvent): ErrorEvent {
  const { app, os, react_native_context } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { app, os, react_native_context, device: { model: event.contexts?.device?.model } },
    exception: { values: event.exception?.values?.map(redactException) },
    breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => redactBreadcrumb(breadcrumb) ?? []),
  };
}
