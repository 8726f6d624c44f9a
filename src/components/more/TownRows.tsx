import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings-2';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { canOpenScreen } from '@/domain/accounts/screenAccess';
import { useUser } from '@/hooks/useSession';

export function TownRows() {
  const { t } = useTranslation();
  const { role, townName } = useUser();
  return (
    <RowGroup label={townName}>
      {role === 'manager' && (
        <Row
          icon={Settings}
          title={t('more.manage')}
          meta={t('more.manageHint')}
          onPress={() => router.push('/manage')}
        />
      )}
      {role === 'guard' && (
        <Row
          icon={Wrench}
          title={t('serviceRequests.faults.title')}
          meta={t('serviceRequests.faults.hint')}
          onPress={() => router.push('/requests')}
        />
      )}
      {role === 'owner' && (
        <Row
          icon={Users}
          title={t('more.household')}
          meta={t('more.householdHint')}
          onPress={() => router.push('/household')}
        />
      )}
      {/* A role that has Home opens the inbox from there. */}
      {!canOpenScreen(role, '(tabs)/index') && (
        <Row icon={Inbox} title={t('more.inbox')} onPress={() => router.push('/notifications')} />
      )}
      <Row
        icon={BookUser}
        title={t('contacts.title')}
        meta={t('contacts.hint')}
        onPress={() => router.push('/contacts')}
      />
      {canOpenScreen(role, '(stack)/documents/index') && (
        <Row
          icon={FolderOpen}
          title={t('documents.listTitle')}
          onPress={() => router.push('/documents')}
        />
      )}
      {canOpenScreen(role, '(stack)/faq/index') && (
        <Row icon={CircleHelp} title={t('more.faq')} onPress={() => router.push('/faq')} />
      )}
      {canOpenScreen(role, '(stack)/outages/index') && (
        <Row icon={ZapOff} title={t('more.outages')} onPress={() => router.push('/outages')} />
      )}
    </RowGroup>
  );
}
