import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../types';
import { redactBreadcrumb, redactEvent, SCREEN_BREADCRUMB_CATEGORY } from './redactSentryData';

/** Without a DSN, Sentry is never initialised and both methods do nothing. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      attachScreenshot: false,
      attachViewHierarchy: false,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      sendClientReports: false,
      beforeBreadcrumb: redactBreadcrumb,
      beforeSend: redactEvent,
    });
  }
  return {
    reportError: (error) => void Sentry.captureException(error),
    recordNavigation: (routeName) =>
      Sentry.addBreadcrumb({
        type: 'navigation',
        category: SCREEN_BREADCRUMB_CATEGORY,
        message: routeName,
      }),
  };
}
