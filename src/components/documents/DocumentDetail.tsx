import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { Badge } from '@/components/ui/content/Badge';
import { Card } from '@/components/ui/content/Card';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { Notice } from '@/components/ui/states/Notice';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsManager } from '@/hooks/useSession';
import type { DocumentResponse } from '@/http/generated/api.schemas';
import { isImage } from '@/services/attachments';
import { openRetainedFile } from '@/services/fileViewer';
import { joinMeta } from '@/utils/text';

import { DocumentMenuButton } from './DocumentMenuButton';
import { GROUP_APPEARANCE } from './groupAppearance';

interface DocumentDetailProps {
  document: DocumentResponse;
  onRefresh: () => Promise<unknown>;
}

export function DocumentDetail({ document, onRefresh }: DocumentDetailProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isManager = useIsManager();
  const { file, datedOn } = document.currentVersion;
  const privacyKey = document.isForFormerHousehold ? 'formerHouseholdNotice' : 'privateNotice';

  return (
    <StackScreen
      title={t('documents.title')}
      offlineMessage={t('documents.offline')}
      action={isManager && <DocumentMenuButton document={document} />}
      footer={<Button label={t('documents.open')} onPress={() => openRetainedFile(file)} />}
    >
      <ScrollContent onRefresh={onRefresh}>
        <Card className="items-center gap-3 py-6" onPress={() => openRetainedFile(file)}>
          <IconTile {...GROUP_APPEARANCE[document.group]} isLarge />
          <View className="max-w-full gap-1">
            <Text variant="heading" className="text-center">
              {document.title}
            </Text>
            <Text color="muted" className="text-center">
              {joinMeta(t(`documents.groups.${document.group}`), calendar.formatDate(datedOn))}
            </Text>
          </View>
          <Badge label={t(isImage(file) ? 'documents.image' : 'documents.pdf')} />
        </Card>
        {!!document.houseNumber && (
          <Notice
            icon={Lock}
            message={t(`documents.${privacyKey}`, { number: document.houseNumber })}
          />
        )}
        <RowGroup label={t('documents.replacedVersions')}>
          {document.replacedVersions.map((version) => (
            <Row
              key={version.id}
              icon={History}
              title={calendar.formatDate(version.datedOn)}
              meta={version.file.name}
              metaLines={2}
              onPress={() => openRetainedFile(version.file)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </StackScreen>
  );
}
