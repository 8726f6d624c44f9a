import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { usePrivacyNotice } from '@/hooks/legal/usePrivacyNotice';

import { LegalDocument } from './LegalDocument';

const SECTION_ICONS: Record<string, LucideIcon> = {
  storage: Database,
  visibility: Eye,
  recipients: Send,
  device: Smartphone,
  retention: Clock,
  deletion: Trash,
  contact: Mail,
};

export function PrivacyScreen() {
  const { t } = useTranslation();
  const query = usePrivacyNotice();
  const screenTitle = t('legal.privacy.title');
  return (
    <QueryScreen title={screenTitle} query={query}>
      {({ introduction, sections }) => (
        <LegalDocument
          title={screenTitle}
          introduction={introduction}
          sections={sections.map(({ name, title, paragraphs }) => ({
            icon: SECTION_ICONS[name] ?? Info,
            title,
            body: paragraphs.join('\n\n'),
          }))}
        />
      )}
    </QueryScreen>
  );
}
