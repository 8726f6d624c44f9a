import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/actions/IconButton';
import { DetailRow } from '@/components/ui/content/DetailRow';
import { Text } from '@/components/ui/content/Text';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import type { SiaAccountResponse } from '@/http/generated/api.schemas';
import { showErrorToast } from '@/services/i18n';
import { showToast } from '@/stores/useToastStore';

interface HubSettingsProps {
  link: SiaAccountResponse;
  /** Known only on the screen that issued it. */
  encryptionKey?: string;
}

/** What the installer enters in the hub's monitoring station settings. */
export function HubSettings({ link, encryptionKey }: HubSettingsProps) {
  const { t } = useTranslation();

  function copyValue(value: string): void {
    setStringAsync(value).then(() => showToast(t('common.copied')), showErrorToast);
  }

  function renderCopyableRow(label: string, value: string, note?: string) {
    return (
      <View className="flex-row items-center gap-2 py-2.5 pl-4 pr-2">
        <View className="flex-1">
          <Text variant="meta" color="muted">
            {label}
          </Text>
          <Text selectable variant="header">
            {value}
          </Text>
          {!!note && (
            <Text variant="meta" color="warning">
              {note}
            </Text>
          )}
        </View>
        <IconButton
          icon={Copy}
          label={`${t('common.copy')}: ${label}`}
          onPress={() => copyValue(value)}
        />
      </View>
    );
  }

  return (
    <RowGroup label={t('alarms.link.settings')}>
      {encryptionKey ? (
        renderCopyableRow(t('alarms.link.key'), encryptionKey, t('alarms.link.keyShownOnce'))
      ) : (
        <DetailRow label={t('alarms.link.key')} value={t('alarms.link.keyHidden')} />
      )}
      {!!link.account && renderCopyableRow(t('alarms.link.account'), link.account)}
      {renderCopyableRow(t('alarms.link.host'), link.receiverHost)}
      <DetailRow label={t('alarms.link.port')} value={String(link.receiverPort)} />
      <DetailRow label={t('alarms.link.protocol')} value="SIA DC-09, TCP" />
      <DetailRow
        label={t('alarms.link.testInterval')}
        value={t('alarms.link.minutes', { minutes: link.testIntervalMinutes })}
      />
    </RowGroup>
  );
}
