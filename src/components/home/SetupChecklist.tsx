import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import { ProgressBar } from '@/components/ui/content/ProgressBar';
import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import type { SetupChecklist as Setup } from '@/http/generated/api.schemas';

const STEPS: { name: keyof Setup; path: string; isOptional?: boolean }[] = [
  { name: 'hasPhones', path: '/town' },
  { name: 'hasHouses', path: '/houses' },
  { name: 'hasOwners', path: '/houses' },
  { name: 'hasBankAccount', path: '/bank-account', isOptional: true },
  { name: 'hasBills', path: '/bills' },
  { name: 'hasGuards', path: '/staff', isOptional: true },
  { name: 'hasServices', path: '/catalogue', isOptional: true },
  { name: 'hasFacilities', path: '/facilities', isOptional: true },
  { name: 'hasCameras', path: '/cameras', isOptional: true },
  { name: 'hasFaq', path: '/faq', isOptional: true },
];

/** A town is set up without the optional steps: one with a payment page may have no bank account. */
export function isTownSetUp(setup: Setup): boolean {
  return STEPS.every((step) => step.isOptional || setup[step.name]);
}

export function SetupChecklist({ setup }: { setup: Setup }) {
  const { t } = useTranslation();
  const doneCount = STEPS.filter((step) => setup[step.name]).length;
  return (
    <RowGroup>
      <View className="gap-1 p-4">
        <Text role="heading" variant="heading">
          {t('home.setup.title')}
        </Text>
        <Text variant="meta" color="muted" className="mb-2">
          {t('home.setup.progress', { doneCount, total: STEPS.length })}
        </Text>
        <ProgressBar fraction={doneCount / STEPS.length} />
      </View>
      {STEPS.map(({ name, path }) => (
        <Row
          key={name}
          leading={
            <Icon
              icon={setup[name] ? CircleCheck : Circle}
              size={22}
              color={setup[name] ? 'success' : 'muted'}
            />
          }
          title={t(`home.setup.steps.${name}`)}
          titleColor={setup[name] ? 'muted' : 'foreground'}
          meta={setup[name] ? t('home.setup.done') : null}
          onPress={() => router.push(path)}
        />
      ))}
    </RowGroup>
  );
}
