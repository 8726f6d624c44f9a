import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/ui/content/DetailRow';
import { TextField } from '@/components/ui/fields/TextField';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useProfileForm } from '@/hooks/accounts/useProfile';
import { useUser } from '@/hooks/useSession';

export function ProfileScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const form = useProfileForm();
  return (
    <FormScreen form={form} title={t('accounts.profile.title')} submitLabel={t('common.save')}>
      <TextField
        control={form.control}
        name="displayName"
        label={t('accounts.profile.name')}
        hint={user.houseId ? t('accounts.profile.nameHint') : undefined}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('accounts.profile.phone')}
        hint={user.houseId ? t('accounts.profile.phoneHint') : undefined}
        placeholder="+380"
        inputMode="tel"
        autoComplete="tel"
      />
      <RowGroup>
        <Row
          icon={Mail}
          title={t('accounts.emailChange.title')}
          meta={user.email}
          onPress={() => router.push('/change-email')}
        />
      </RowGroup>
      <RowGroup>
        <DetailRow label={t('accounts.profile.town')} value={user.townName} />
        {!!user.houseNumber && (
          <DetailRow label={t('accounts.profile.house')} value={user.houseNumber} />
        )}
        <DetailRow label={t('accounts.profile.role')} value={t(`common.roles.${user.role}`)} />
      </RowGroup>
    </FormScreen>
  );
}
