import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { IconButton } from '@/components/ui/actions/IconButton';
import { SearchInput } from '@/components/ui/fields/SearchInput';
import { PagedList } from '@/components/ui/lists/PagedList';
import { Row } from '@/components/ui/lists/Row';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { Notice } from '@/components/ui/states/Notice';
import { useCars, useRemoveCar } from '@/hooks/cars/useCars';
import { useIsManager } from '@/hooks/useSession';
import type { CarResponse } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';
import { joinMeta } from '@/utils/text';

/** A household's own cars, or for a manager all of the town's. */
export function CarsScreen() {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const [search, setSearch] = useState('');
  const query = useCars(search);
  const removal = useRemoveCar();

  function confirmRemoval(car: CarResponse): void {
    showConfirmation({
      title: t('cars.remove.title', { plate: car.plate }),
      message: t('cars.remove.message'),
      confirmLabel: t('cars.remove.confirm'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => removal.mutate(car.id),
    });
  }

  function renderCar(car: CarResponse) {
    return (
      <Row
        icon={Car}
        title={car.plate}
        meta={joinMeta(
          isManager && t('common.house', { number: car.houseNumber }),
          car.description,
        )}
        trailing={
          <IconButton
            icon={Trash}
            label={t('cars.remove.action', { plate: car.plate })}
            variant="plain"
            requiresNetwork
            onPress={() => confirmRemoval(car)}
          />
        }
      />
    );
  }

  const hint = t(isManager ? 'cars.managerHint' : 'cars.hint');
  return (
    <StackScreen
      title={t(isManager ? 'cars.managerTitle' : 'cars.title')}
      action={
        isManager && (
          <IconButton
            icon={FileUp}
            label={t('cars.import.title')}
            requiresNetwork
            onPress={() => router.push('/cars/import')}
          />
        )
      }
      footer={
        <Button
          label={t('cars.add')}
          icon={Plus}
          requiresNetwork
          onPress={() => router.push('/cars/new')}
        />
      }
    >
      <PagedList
        query={query}
        header={
          isManager && <SearchInput label={t('cars.search')} value={search} onChange={setSearch} />
        }
        renderItem={renderCar}
        footer={!isManager && !!query.data?.length && <Notice icon={ShieldCheck} message={hint} />}
        empty={
          search.trim() ? (
            <EmptyState
              icon={SearchX}
              title={t('cars.noMatchTitle')}
              message={t('cars.noMatchMessage')}
            />
          ) : (
            <EmptyState icon={Car} title={t('cars.emptyTitle')} message={hint} />
          )
        }
      />
    </StackScreen>
  );
}
