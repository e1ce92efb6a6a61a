import { ConfirmDialog } from './ConfirmDialog';
import { useToastTimeout } from './toast';
import { ToastView } from './ToastView';

/** Mounted once, after the navigator, so that dialogs and toasts cover every screen. */
export function OverlayHost() {
  useToastTimeout();
  return (
    <>
      <ConfirmDialog />
      <ToastView />
    </>
  );
}
