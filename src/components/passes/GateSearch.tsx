import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { IconButton } from '@/components/ui/actions/IconButton';
import { Text } from '@/components/ui/content/Text';
import { SearchInput } from '@/components/ui/fields/SearchInput';
import { usePassSearch } from '@/hooks/passes/useGate';

import { AdmissionCard } from './AdmissionCard';
import { MissingPassNotice } from './MissingPassNotice';
import { PassListAge } from './PassListAge';

const MAX_RESULT_COUNT = 8;

export function GateSearch() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { passes, missingPass } = usePassSearch(text);

  function clearSearch(): void {
    setText('');
    Keyboard.dismiss();
  }

  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchInput label={t('passes.gate.search')} value={text} onChange={setText} />
        </View>
        <IconButton
          icon={ScanLine}
          label={t('passes.scanner.title')}
          variant="primary"
          onPress={() => router.push('/passes/scan')}
          className="size-14 rounded-xl"
        />
      </View>
      <PassListAge />
      {passes.slice(0, MAX_RESULT_COUNT).map((pass) => (
        <AdmissionCard key={pass.id} pass={pass} onAdmitted={clearSearch} />
      ))}
      {passes.length > MAX_RESULT_COUNT && (
        <Text variant="meta" color="muted" className="text-center">
          {t('passes.gate.truncated', { shown: MAX_RESULT_COUNT, total: passes.length })}
        </Text>
      )}
      {!!text.trim() && passes.length === 0 && <MissingPassNotice {...missingPass} />}
    </>
  );
}
