import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChild, useFamily } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { Avatar } from '../../ui/avatar';
import { ChevronDownIcon } from '../../ui/icons';
import { layout } from '../../ui/layout';
import { Group } from '../../ui/list';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { radius, space, TOUCH, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { AddChildRow } from './add-child-row';
import { ChildRow } from './child-row';

const styles = StyleSheet.create({
  pill: {
    minHeight: TOUCH,
    maxWidth: '100%',
    gap: space.s,
    paddingVertical: space.xs,
    paddingLeft: space.s,
    paddingRight: space.m,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});

/** The selected child's name and age. Where there can be a choice, it opens one. */
export function ChildSwitcher() {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const { me, tier, choices, select } = useFamily();
  const child = useChild();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  const label = `${child.name} · ${t('unit.months', { count: child.age.actual })}`;
  const style = [layout.row, styles.pill, { backgroundColor: colors.card, borderColor: colors.line }];
  const content = (
    <>
      <Avatar child={child} size={28} />
      <Text kind="label">{label}</Text>
    </>
  );
  if (tier === 'free' && choices.length === 1) return <View style={style}>{content}</View>;

  function choose(id: string) {
    select(id);
    close();
  }
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={style}>
        {content}
        <View role="img" aria-label={t('child.switch')}>
          <ChevronDownIcon size={18} color={colors.ink} />
        </View>
      </Touchable>
      {isOpen && (
        <Sheet title={t('child.switch')} onClose={close}>
          <Group choiceOf={t('settings.children')}>
            {choices.map((one) => (
              <ChildRow
                key={one.id}
                child={one}
                checked={one.id === child.id}
                onPress={() => choose(one.id)}
              />
            ))}
          </Group>
          {me.family.isOwner && (
            <Group>
              <AddChildRow onLeave={close} />
            </Group>
          )}
        </Sheet>
      )}
    </>
  );
}
