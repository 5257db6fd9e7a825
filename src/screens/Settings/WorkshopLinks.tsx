import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, IconBadge, ListRow, RowGroup, Section, TileGrid } from '../../components';
import { spacing } from '../../constants';
import { useAppNavigation } from '../../navigation';
import { SETTINGS_LINKS, SHORTCUT_LINKS, useOfferedLinks } from './moreLinks';

/** The areas and settings of the current workshop that the user's roles open. */
export function WorkshopLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const shortcuts = useOfferedLinks(SHORTCUT_LINKS);
  const settingsLinks = useOfferedLinks(SETTINGS_LINKS);

  return (
    <>
      {shortcuts.length > 0 && (
        <Section title={t('settings.more.shortcuts')}>
          <TileGrid>
            {shortcuts.map(({ screen, icon, tone }) => (
              <Card
                key={screen}
                accessibilityLabel={t(`settings.links.${screen}`)}
                onPress={() => navigation.navigate(screen)}
                style={styles.tile}
              >
                <IconBadge icon={icon} tone={tone} />
                <AppText variant="label" isCentered>
                  {t(`settings.links.${screen}`)}
                </AppText>
              </Card>
            ))}
          </TileGrid>
        </Section>
      )}
      {settingsLinks.length > 0 && (
        <Section title={t('settings.more.workshopSettings')}>
          <RowGroup>
            {settingsLinks.map(({ screen, ...appearance }) => (
              <ListRow
                key={screen}
                {...appearance}
                title={t(`settings.links.${screen}`)}
                onPress={() => navigation.navigate(screen)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
