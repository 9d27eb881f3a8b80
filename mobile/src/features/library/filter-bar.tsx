import { memo, useState, type ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ENERGIES, SETTINGS } from '@daily-play/domain/activities';
import { AREAS } from '@daily-play/domain/areas';
import { useChild } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { AREA_ICONS } from '../../ui/area-tile';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { HeartIcon, SlidersHorizontalIcon } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/list';
import { Sheet } from '../../ui/sheet';
import { space, useTheme } from '../../ui/theme';
import type { Filters } from './filters';

const styles = StyleSheet.create({ strip: { gap: space.s, paddingHorizontal: space.page } });

const Strip = (props: ComponentProps<typeof ScrollView>) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.strip}
    {...props}
  />
);

export const FilterBar = memo(function FilterBar({
  filters,
  onChange,
}: {
  filters: Filters;
  onChange: (filters: Filters) => void;
}) {
  const { t } = useLanguage();
  const theme = useTheme();
  const { name } = useChild();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  const toggle = <Key extends keyof Filters>(key: Key, value: Filters[Key], also?: Filters) => ({
    checked: filters[key] === value,
    onPress: () => onChange({ ...filters, ...also, [key]: filters[key] === value ? undefined : value }),
  });
  const inSheet = [filters.noItems, filters.short, filters.energy, filters.setting].filter(Boolean).length;

  return (
    <Column>
      <Strip>
        {AREAS.map((area) => (
          <Chip
            key={area}
            label={t(`area.${area}`)}
            icon={AREA_ICONS[area]}
            tint={theme.area(area)}
            {...toggle('area', area)}
          />
        ))}
      </Strip>
      <Strip>
        <Chip label={t('library.fits', { name })} {...toggle('fits', true)} />
        <Chip
          label={t('library.filters') + (inSheet ? ` · ${inSheet}` : '')}
          icon={SlidersHorizontalIcon}
          onPress={() => setOpen(true)}
        />
        <Chip
          label={t('library.favourites')}
          icon={HeartIcon}
          {...toggle('favourites', true, { fits: filters.favourites })}
        />
      </Strip>
      {isOpen && (
        <Sheet title={t('library.filters')} onClose={close}>
          <Section title={t('library.kind')}>
            <Row gap="s" wrap>
              <Chip label={t('library.noItems')} {...toggle('noItems', true)} />
              <Chip label={t('library.short')} {...toggle('short', true)} />
              {ENERGIES.map((energy) => (
                <Chip key={energy} label={t(`library.${energy}`)} {...toggle('energy', energy)} />
              ))}
            </Row>
          </Section>
          <Section title={t('library.where')}>
            <Row gap="s" wrap>
              {SETTINGS.map((setting) => (
                <Chip key={setting} label={t(`setting.${setting}`)} {...toggle('setting', setting)} />
              ))}
            </Row>
          </Section>
          <Button label={t('library.show')} onPress={close} />
        </Sheet>
      )}
    </Column>
  );
});
