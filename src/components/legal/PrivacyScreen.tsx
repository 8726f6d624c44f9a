import Clock from 'lucide-react-native/icons/clock';
import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { LegalDocument } from './LegalDocument';

const SECTIONS = [
  { name: 'storage', icon: Database },
  { name: 'visibility', icon: Eye },
  { name: 'recipients', icon: Send },
  { name: 'device', icon: Smartphone },
  { name: 'retention', icon: Clock },
  { name: 'deletion', icon: Trash },
  { name: 'contact', icon: Mail },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <LegalDocument
      title={t('legal.privacy.title')}
      introduction={t('legal.privacy.introduction')}
      sections={SECTIONS.map(({ name, icon }) => ({
        icon,
        title: t(`legal.privacy.${name}.title`),
        body: t(`legal.privacy.${name}.body`),
      }))}
    />
  );
}
