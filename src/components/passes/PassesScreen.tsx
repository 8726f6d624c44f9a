import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/actions/IconButton';
import { SegmentedControl } from '@/components/ui/actions/SegmentedControl';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { useUser } from '@/hooks/useSession';

import { ActivePassList } from './ActivePassList';
import { EntryLog } from './EntryLog';
import { PastPassList } from './PastPassList';

type Tab = 'active' | 'past' | 'entries';

/** `?tab=entries` opens the entry log. */
export function PassesScreen() {
  const { t } = useTranslation();
  const { role, houseId } = useUser();
  const params = useLocalSearchParams<{ tab?: string }>();
  const [tab, setTab] = useState<Tab>(params.tab === 'entries' ? 'entries' : 'active');
  const tabs: Tab[] = role === 'guard' ? ['active', 'entries'] : ['active', 'past', 'entries'];

  return (
    <StackScreen
      title={t('passes.title')}
      offlineMessage={t('passes.offline.list')}
      action={
        !!houseId && (
          <IconButton
            icon={Plus}
            label={t('passes.form.title')}
            requiresNetwork
            onPress={() => router.push('/passes/new')}
          />
        )
      }
    >
      <View className="px-4 pb-3">
        <SegmentedControl
          value={tab}
          onChange={setTab}
          options={tabs.map((value) => ({ value, label: t(`passes.tabs.${value}`) }))}
        />
      </View>
      {tab === 'active' && <ActivePassList />}
      {tab === 'past' && <PastPassList />}
      {tab === 'entries' && <EntryLog />}
    </StackScreen>
  );
}
