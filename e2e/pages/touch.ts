import type { Page } from '@playwright/test';

import type { Point2 } from '@/domain/roof/types';
import { interpolate2 } from '@/domain/roof/vector';

/** A finger slows down before it lifts. */
const DRAG_PROGRESS = [0, 0.17, 0.4, 0.7, 0.97, 1];

type TouchPath = [from: Point2, to: Point2];

/** Moves one finger along each path, and calls `beforeRelease` while they are still down. */
export async function dragFingers(
  page: Page,
  paths: TouchPath[],
  beforeRelease?: () => Promise<void>,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const progress of DRAG_PROGRESS) {
    await session.send('Input.dispatchTouchEvent', {
      type: progress === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([from, to], id) => ({
        id,
        ...interpolate2(from, to, progress),
      })),
    });
  }
  await beforeRelease?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
