import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Card } from '@/components/ui/content/Card';
import { IconTile } from '@/components/ui/content/IconTile';
import { SectionLabel } from '@/components/ui/content/SectionLabel';
import { Text } from '@/components/ui/content/Text';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { mergeClasses } from '@/utils/classNames';

import { MANAGE_SECTIONS } from './manageSections';

export function ManageScreen() {
  const { t } = useTranslation();
  const tileWidth = useIsNarrow() ? 'w-1/2' : 'w-1/3';
  return (
    <StackScreen title={t('more.manage')}>
      <ScrollContent>
        {MANAGE_SECTIONS.map((section) => (
          <Fragment key={section.name}>
            <SectionLabel label={t(`households.manage.sections.${section.name}`)} />
            <Card className="flex-row flex-wrap px-1 py-1.5">
              {section.links.map(({ name, path, icon }) => (
                <Touchable
                  key={name}
                  accessibilityHint={t(`households.manage.${name}.hint`)}
                  onPress={() => router.push(path)}
                  className={mergeClasses('items-center gap-1.5 px-1 py-2', tileWidth)}
                >
                  <IconTile icon={icon} tone={section.tone} />
                  <Text variant="meta" className="text-center font-medium">
                    {t(`households.manage.${name}.title`)}
                  </Text>
                </Touchable>
              ))}
            </Card>
          </Fragment>
        ))}
      </ScrollContent>
    </StackScreen>
  );
}
