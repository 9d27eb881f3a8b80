import type { ReactNode } from 'react';
import type { Icon } from './icons';
import { Card } from './layout';
import { Text } from './text';
import { space, useTheme } from './theme';

export function Message({
  icon: Glyph,
  title,
  body,
  children,
}: {
  icon: Icon;
  title: string;
  body?: string;
  children?: ReactNode;
}) {
  const { colors } = useTheme();
  return (
    <Card note style={{ alignItems: 'center', paddingVertical: space.xl }}>
      <Glyph size={32} color={colors.muted} />
      <Text kind="strong" centred>
        {title}
      </Text>
      {body !== undefined && (
        <Text kind="small" color="muted" centred>
          {body}
        </Text>
      )}
      {children}
    </Card>
  );
}
