import { ConfirmDialog } from './ConfirmDialog';
import { ToastView } from './ToastView';

/** Mounted once, after the navigator, so that dialogs and toasts cover every screen. */
export function OverlayHost() {
  return (
    <>
      <ConfirmDialog />
      <ToastView />
    </>
  );
}
