import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/query/PagedList';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import { Icon } from '@/components/ui/Icon';
import { SearchBar } from '@/components/ui/SearchBar';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Schemas } from '@/lib/api/client';
import { useUserSearch } from '@/lib/api/managedUsers';
import { formatPhone } from '@/lib/phone';
import { trimText } from '@/lib/text';

import { GRANTABLE_ROLES, type GrantableRole } from './grantableRoles';

type UserFilter = 'all' | 'suspended' | GrantableRole;

export function UsersTab() {
  const { t } = useTranslation(['moderation', 'common']);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<UserFilter>('all');
  const users = useUserSearch({
    q: useDebouncedValue(trimText(searchText)),
    role: GRANTABLE_ROLES.find((role) => role === filter),
    suspended: filter === 'suspended' || undefined,
  });

  return (
    <>
      <View style={styles.controls}>
        <SearchBar
          placeholder={t('users.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
        <ChipRow<UserFilter>
          options={[
            { value: 'all', label: t('common:all') },
            ...GRANTABLE_ROLES.map((value) => ({ value, label: t(`role.${value}`) })),
            { value: 'suspended', label: t('users.suspended') },
          ]}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <PagedList
        query={users}
        keyExtractor={(user) => user.id}
        renderItem={(user) => <UserCard user={user} />}
        empty={{
          icon: 'people',
          title: t('users.emptyTitle'),
          ...(filter === 'all'
            ? { message: t('users.emptyMessage') }
            : { action: { label: t('showAll'), onPress: () => setFilter('all') } }),
        }}
      />
    </>
  );
}

function UserCard({ user }: { user: Schemas['ManagedUser'] }) {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('ManagedUser', { userId: user.id })}
      style={styles.card}
    >
      <Avatar name={user.nickname} url={user.avatarUrl} size={44} />
      <View style={styles.details}>
        <View style={styles.heading}>
          <Text weight="semibold" numberOfLines={1}>
            {user.nickname}
          </Text>
          {GRANTABLE_ROLES.filter((role) => user.roles.includes(role)).map((role) => (
            <Tag key={role} tone="accent" label={t(`role.${role}`)} />
          ))}
          {user.suspendedAt ? <Tag tone="danger" label={t('users.suspended')} /> : null}
          {user.deletionRequestedAt ? <Tag label={t('users.deleting')} /> : null}
        </View>
        <Text variant="secondary" color="textMuted">
          {formatPhone(user.phone)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingVertical: spacing.xs },
  search: { marginHorizontal: spacing.lg },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm - 2 },
});
