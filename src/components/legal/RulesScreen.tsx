import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';

import { LegalDocument } from './LegalDocument';

const SECTIONS = [
  { name: 'respect', icon: HeartHandshake },
  { name: 'privacy', icon: EyeOff },
  { name: 'relevance', icon: Megaphone },
  { name: 'security', icon: Shield },
  { name: 'moderation', icon: Flag },
] as const;

export function RulesScreen() {
  const { t } = useTranslation();
  return (
    <LegalDocument
      title={t('legal.rules.title')}
      introduction={t('legal.rules.introduction')}
      sections={SECTIONS.map(({ name, icon }) => ({
        icon,
        title: t(`legal.rules.${name}.title`),
        body: t(`legal.rules.${name}.body`),
      }))}
    />
  );
}
