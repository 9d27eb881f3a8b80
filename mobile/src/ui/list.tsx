import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../data/contexts';
import { useLanguage } from '../i18n/language';
import { ChevronRightIcon, type Icon } from './icons';
import { Card, Column, layout } from './layout';
import { Ornament } from './ornament';
import { Text } from './text';
import { space, useTheme } from './theme';
import { TickMark } from './tick';
import { Touchable, type TouchableProps } from './touchable';

const styles = StyleSheet.create({
  section: { marginTop: space.s },
  group: { paddingVertical: space.xs },
  row: { gap: space.m, minHeight: 52, paddingVertical: space.xs },
});

export const Section = ({ title, children }: { title: string; children: ReactNode }) => (
  <Column gap="s" style={styles.section}>
    <Text kind="strong" heading={2}>
      {title}
    </Text>
    {children}
  </Column>
);

/** A card of rows. With `choiceOf` they are one radio group of that name. */
export const Group = ({ choiceOf, children }: { choiceOf?: string; children: ReactNode }) => (
  <Card gap="xs" style={styles.group} {...(choiceOf && { role: 'radiogroup', 'aria-label': choiceOf })}>
    {children}
  </Card>
);

interface RowProps extends Partial<TouchableProps> {
  title: string;
  detail?: string;
  icon?: Icon;
  leading?: ReactNode;
  trailing?: ReactNode;
  danger?: boolean;
  needsConnection?: boolean;
}

export function ListRow({
  title,
  detail,
  icon: Glyph,
  leading,
  trailing,
  danger,
  needsConnection,
  onPress,
  ...props
}: RowProps) {
  const { colors } = useTheme();
  const { t } = useLanguage();
  const isCutOff = !useOnline() && needsConnection;
  const under = isCutOff ? t('common.needsConnection') : detail;
  const content = (
    <>
      <Ornament>
        {Glyph ? <Glyph size={22} color={danger ? colors.danger : colors.accent} /> : leading}
      </Ornament>
      <Column fill>
        <Text kind="strong" color={danger ? 'danger' : 'ink'}>
          {title}
        </Text>
        {!!under && (
          <Text kind="small" color="muted">
            {under}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <ChevronRightIcon size={20} color={colors.muted} />)}
    </>
  );
  if (!onPress) return <View style={[layout.row, styles.row]}>{content}</View>;
  return (
    <Touchable disabled={isCutOff} {...props} onPress={onPress} style={[layout.row, styles.row]}>
      {content}
    </Touchable>
  );
}

export const ChoiceRow = ({ checked, role = 'radio', ...props }: RowProps & { checked: boolean }) => (
  <ListRow
    role={role}
    aria-checked={checked}
    trailing={<TickMark checked={checked} size={26} />}
    {...props}
  />
);
