import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { QueryFallback } from '@/components/query/QueryFallback';
import { getUsableData, type QueryState } from '@/components/query/queryState';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useSession } from '@/state/session';

type OwnedContent = { ownerId: string; takenDownAt?: string };

type EditableContentProps<Content> = {
  query: QueryState<Content>;
  /** The locale namespace that has the editor's title and refusals. */
  namespace: 'listings' | 'products';
  renderForm: (content: Content) => ReactNode;
};

/** Renders the form for content that the account may edit, and otherwise the reason why not. */
export function EditableContent<Content extends OwnedContent>({
  query,
  namespace,
  renderForm,
}: EditableContentProps<Content>) {
  const { t } = useTranslation([namespace, 'common']);
  const navigation = useNavigation();
  const content = getUsableData(query);
  const accountId = useSession((session) => session.user?.id);

  if (content && content.ownerId === accountId && !content.takenDownAt) return renderForm(content);
  return (
    <Screen scroll title={t('editor.editTitle')}>
      {content ? (
        <EmptyState
          icon="lock-closed"
          hue="indigo"
          title={t('editor.notEditable')}
          message={t(content.takenDownAt ? 'status.takenDown' : 'editor.notOwner')}
          action={{ label: t('common:actions.goBack'), onPress: navigation.goBack }}
        />
      ) : (
        <QueryFallback
          query={query}
          skeleton={<SkeletonRows imageSize={0} />}
          removedTitle={t('detail.removed')}
        />
      )}
    </Screen>
  );
}
