import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';

type EditorFooterProps = {
  label: string;
  editor: { submitForm: () => void; isSubmitting: boolean; errorMessage?: string };
};

export function EditorFooter({ label, editor }: EditorFooterProps) {
  const isOnline = useIsOnline();
  useAnnouncement(editor.errorMessage);
  return (
    <>
      {editor.errorMessage ? <Notice tone="danger" message={editor.errorMessage} /> : null}
      <Button
        label={label}
        loading={editor.isSubmitting}
        disabled={!isOnline}
        onPress={editor.submitForm}
      />
    </>
  );
}
