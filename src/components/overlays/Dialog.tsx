import { useBreakpoint } from '@/hooks/useBreakpoint';

import { ConfirmOutlet } from './Confirm';
import { Panel, type PanelProps } from './Panel';

/** Open for as long as it is mounted. */
export function Dialog({ children, ...props }: PanelProps) {
  return (
    <Panel placement="center" {...props}>
      {children}
      <ConfirmOutlet isInDialog />
    </Panel>
  );
}

/** A bottom sheet on a phone and a dialog on a tablet. Open for as long as it is mounted. */
export function BottomSheet({ children, ...props }: PanelProps) {
  const { isPhone } = useBreakpoint();
  return (
    <Panel placement={isPhone ? 'bottom' : 'center'} {...props}>
      {children}
      <ConfirmOutlet isInDialog />
    </Panel>
  );
}
