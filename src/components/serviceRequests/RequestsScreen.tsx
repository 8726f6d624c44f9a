import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { ChipBar } from '@/components/ui/actions/ChipBar';
import { IconButton } from '@/components/ui/actions/IconButton';
import { SectionLabel } from '@/components/ui/content/SectionLabel';
import { SearchInput } from '@/components/ui/fields/SearchInput';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useRequestFilter } from '@/hooks/serviceRequests/useRequestFilter';
import { useRequestList } from '@/hooks/serviceRequests/useRequests';
import { useIsManager, useUser } from '@/hooks/useSession';
import { RequestCategory } from '@/http/generated/api.schemas';
import { showMenu } from '@/stores/useDialogStore';

import { RequestRow } from './RequestRow';

export function RequestsScreen() {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const {
    filters,
    filter,
    setFilter,
    category,
    setCategory,
    searchText,
    setSearchText,
    isFiltered,
    params,
  } = useRequestFilter();
  const requests = useRequestList(params, !isManager && !isFiltered);
  const isTechnician = useUser().role === 'technician';
  const otherAudience = isTechnician ? 'technician' : 'household';
  const audience = isManager ? 'manager' : otherAudience;
  const emptyReason = isFiltered ? 'filtered' : audience;

  function openCategoryMenu(): void {
    showMenu(
      t('serviceRequests.category'),
      [undefined, ...Object.values(RequestCategory)].map((option) => ({
        label: option ? t(`serviceRequests.categories.${option}`) : t('common.all'),
        isSelected: option === category,
        onPress: () => setCategory(option),
      })),
    );
  }

  return (
    <StackScreen
      title={t('serviceRequests.title')}
      action={
        isManager && (
          <IconButton
            icon={ChartColumn}
            label={t('serviceRequests.report.title')}
            onPress={() => router.push('/requests/report')}
          />
        )
      }
      footer={
        !isTechnician && (
          <Button
            label={t('serviceRequests.create')}
            icon={Plus}
            requiresNetwork
            onPress={() =>
              router.push(
                params.houseId ? `/requests/new?houseId=${params.houseId}` : '/requests/new',
              )
            }
          />
        )
      }
    >
      <PagedList
        query={requests}
        renderItem={(request) => <RequestRow request={request} />}
        header={
          <>
            {isManager && (
              <View className="flex-row items-center gap-2">
                <View className="flex-1">
                  <SearchInput
                    label={t('serviceRequests.search')}
                    value={searchText}
                    onChange={setSearchText}
                  />
                </View>
                <IconButton
                  icon={ListFilter}
                  label={t('serviceRequests.category')}
                  hasDot={!!category}
                  onPress={openCategoryMenu}
                />
              </View>
            )}
            <ChipBar
              value={filter}
              onChange={setFilter}
              options={filters.map((value) => ({
                value,
                label: t(`serviceRequests.filters.${value}`),
              }))}
            />
            {category && <SectionLabel label={t(`serviceRequests.categories.${category}`)} />}
          </>
        }
        empty={
          <EmptyState
            icon={MessageSquare}
            title={t(`serviceRequests.empty.${emptyReason}.title`)}
            message={t(`serviceRequests.empty.${emptyReason}.message`)}
          />
        }
      />
    </StackScreen>
  );
}
