import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { PassListAge } from '@/components/passes/PassListAge';
import { IconButton } from '@/components/ui/actions/IconButton';
import { SearchInput } from '@/components/ui/fields/SearchInput';

import { SearchResults } from './SearchResults';

export function GateSearch() {
  const { t } = useTranslation();
  const [text, setText] = useState('');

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
      <SearchResults text={text} onRecorded={clearSearch} />
    </>
  );
}
