import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useUser } from '@/hooks/useSession';
import { updateProfile } from '@/http/generated/api';
import { updateProfileBody } from '@/http/generated/validation';
import { goBack } from '@/services/navigation';
import { useIsOffline } from '@/stores/useConnectionStore';
import { type Language, usePreferencesStore } from '@/stores/usePreferencesStore';

const PROFILE_SCHEMA = updateProfileBody.extend({
  displayName: updateProfileBody.shape.displayName.refine(Boolean),
});

export function useProfileForm() {
  const { t } = useTranslation();
  const user = useUser();
  return useApiForm({
    schema: PROFILE_SCHEMA,
    defaultValues: { displayName: user.displayName, phone: user.phone },
    submit: (_values, changes) => updateProfile(changes),
    invalidates: ['profile', 'members', 'houses', 'posts', 'comments'],
    successMessage: t('common.saved'),
    onSuccess: goBack,
  });
}

/** Saves this phone's language to the profile. The server uses it for errors and notifications. */
export function useLanguageSync(): void {
  const language = usePreferencesStore((state) => state.language);
  const isOffline = useIsOffline();
  const isSynced = useUser().language === language;
  const { mutate } = useApiMutation({
    mutationFn: (newLanguage: Language) => updateProfile({ language: newLanguage }),
    invalidates: ['profile', 'notifications'],
    isSilent: true,
  });
  useEffect(() => {
    if (!isSynced && !isOffline) {
      mutate(language);
    }
  }, [language, isSynced, isOffline, mutate]);
}
