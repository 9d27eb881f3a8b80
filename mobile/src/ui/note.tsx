import { InfoIcon, type Icon } from './icons';
import { Card, layout } from './layout';
import { Ornament } from './ornament';
import { Text } from './text';
import { space, useTheme } from './theme';

export function Note({
  icon: Glyph = InfoIcon,
  text,
  kind = 'small',
}: {
  icon?: Icon;
  text: string;
  kind?: 'small' | 'body' | 'label';
}) {
  const { colors } = useTheme();
  return (
    <Card note style={[layout.row, { paddingVertical: space.m }]}>
      <Ornament>
        <Glyph size={20} color={colors.ink} />
      </Ornament>
      <Text kind={kind} style={layout.fill}>
        {text}
      </Text>
    </Card>
  );
}
