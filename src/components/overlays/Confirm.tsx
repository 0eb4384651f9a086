import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '../basics/Button';
import { Text } from '../basics/Text';
import { Panel } from './Panel';
import { DISMISSAL_DURATION_MS } from './useIsPresentable';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  close(): void;
  resolve(isConfirmed: boolean): void;
}

interface ConfirmState {
  request: ConfirmRequest | null;
  topOutletId: string | undefined;
  registerOutlet(outletId: string): () => void;
}

const ConfirmContext = createContext<((options: ConfirmOptions) => Promise<boolean>) | null>(null);
const ConfirmStateContext = createContext<ConfirmState | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const [outletIds, setOutletIds] = useState<string[]>([]);

  const confirm = useCallback(
    (options: ConfirmOptions) =>
      new Promise<boolean>((resolve) => {
        const request: ConfirmRequest = {
          ...options,
          close: () => setRequests((current) => current.filter((other) => other !== request)),
          resolve,
        };
        setRequests((current) => [...current, request]);
      }),
    [],
  );

  const registerOutlet = useCallback((outletId: string) => {
    setOutletIds((current) => [...current, outletId]);
    return () => setOutletIds((current) => current.filter((other) => other !== outletId));
  }, []);

  const state = useMemo(
    () => ({ request: requests[0] ?? null, topOutletId: outletIds.at(-1), registerOutlet }),
    [requests, outletIds, registerOutlet],
  );

  return (
    <ConfirmContext.Provider value={confirm}>
      <ConfirmStateContext.Provider value={state}>
        <ConfirmOutlet />
        {children}
      </ConfirmStateContext.Provider>
    </ConfirmContext.Provider>
  );
}

/**
 * Shows the pending confirmation if this is the newest outlet. Every dialog has one, because iOS
 * presents a second modal only from inside the first.
 */
export function ConfirmOutlet({ isInDialog = false }: { isInDialog?: boolean }) {
  const { t } = useTranslation();
  const outletId = useId();
  const { request, topOutletId, registerOutlet } = useContext(ConfirmStateContext) ?? {};
  useEffect(() => registerOutlet?.(outletId), [registerOutlet, outletId]);

  if (!request || topOutletId !== outletId) return null;
  const cancel = () => {
    request.close();
    request.resolve(false);
  };
  const accept = () => {
    request.close();
    // The caller may now close the dialog. If iOS is still dismissing the confirmation, it drops
    // that second dismissal, and the emptied dialog blocks every touch.
    const waitsForDismissal = isInDialog && Platform.OS === 'ios';
    if (waitsForDismissal) setTimeout(() => request.resolve(true), DISMISSAL_DURATION_MS);
    else request.resolve(true);
  };
  return (
    <Panel
      placement="center"
      width="narrow"
      title={request.title}
      onClose={cancel}
      actions={
        <>
          <Button
            variant="secondary"
            label={request.cancelLabel ?? t('actions.cancel')}
            onPress={cancel}
          />
          <Button
            variant={request.isDestructive ? 'danger' : 'primary'}
            label={request.confirmLabel}
            onPress={accept}
          />
        </>
      }
    >
      <Text tone="secondary">{request.message}</Text>
    </Panel>
  );
}

/** Returns a function that asks a question and resolves to whether the user confirmed. */
export function useConfirm() {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm was called outside ConfirmProvider');
  return confirm;
}
