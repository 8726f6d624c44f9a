import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/actions/IconButton';
import { Icon } from '@/components/ui/content/Icon';

import { Input } from './Input';

interface SearchInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchInput({ label, value, onChange, autoFocus }: SearchInputProps) {
  const { t } = useTranslation();
  return (
    <View className="justify-center">
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        maxLength={200}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        className={value ? 'px-11' : 'pl-11'}
      />
      <View pointerEvents="none" className="absolute left-4">
        <Icon icon={Search} color="muted" />
      </View>
      {!!value && (
        <IconButton
          icon={X}
          label={t('common.clear')}
          variant="plain"
          onPress={() => onChange('')}
          className="absolute right-1"
        />
      )}
    </View>
  );
}
