import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { useTown } from '@/hooks/towns/useTown';
import { callPhone, EMERGENCY_PHONE } from '@/services/phone';

export function EmergencyCallButtons() {
  const { t } = useTranslation();
  const guardPhone = useTown().data?.guardPhone;
  return (
    <View className="flex-row flex-wrap gap-2">
      {!!guardPhone && (
        <Button
          label={t('alarms.call.guardDesk')}
          icon={Phone}
          onPress={() => callPhone(guardPhone)}
          className="grow px-3"
        />
      )}
      <Button
        label={t('alarms.call.emergency')}
        icon={Phone}
        variant="danger"
        onPress={() => callPhone(EMERGENCY_PHONE)}
        className="grow px-3"
      />
    </View>
  );
}
