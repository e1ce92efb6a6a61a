import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { QueryFallback } from '@/components/query/QueryFallback';
import { getUsableData, type QueryState } from '@/components/query/queryState';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useSession } from '@/state/session';

type OwnedContent = { ownerId: string; takenDownAt?: string };

type EditableContentProps<Content> = {
  query: QueryState<Content>;
  texts: Record<'title' | 'removed' | 'notEditable' | 'takenDown' | 'notOwner', string>;
  renderForm: (content: Content) => ReactNode;
};

/** Renders the form for content that the account may edit, and otherwise the reason why not. */
export function EditableContent<Content extends OwnedContent>({
  query,
  texts,
  renderForm,
}: EditableContentProps<Content>) {
  const content = getUsableData(query);
  const accountId = useSession((session) => session.user?.id);

  if (content && content.ownerId === accountId && !content.takenDownAt) return renderForm(content);
  return (
    <Screen scroll title={texts.title}>
      {content ? (
        <EmptyState
          icon="lock-closed"
          hue="indigo"
          title={texts.notEditable}
          message={content.takenDownAt ? texts.takenDown : texts.notOwner}
        />
      ) : (
        <QueryFallback
          query={query}
          skeleton={<SkeletonRows imageSize={0} />}
          removedTitle={texts.removed}
        />
      )}
    </Screen>
  );
}
