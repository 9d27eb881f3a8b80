import { View } from 'react-native';
import type { Child } from '@daily-play/domain/api/shapes';
import { AVATAR_COLORS } from '@daily-play/domain/family';
import { SproutIcon } from './icons';
import { layout } from './layout';
import { Text } from './text';
import { useTheme } from './theme';

const GROUNDS = new Map<string, string>(Object.entries(AVATAR_COLORS));

export function Avatar({ child, size = 36 }: { child: Pick<Child, 'name' | 'avatarColor'>; size?: number }) {
  const { avatarInk } = useTheme();
  const [initial = ''] = child.name.trim().normalize();
  const backgroundColor = GROUNDS.get(child.avatarColor) ?? AVATAR_COLORS.rose;
  return (
    <View
      aria-hidden
      style={[layout.centre, { width: size, height: size, borderRadius: size, backgroundColor }]}
    >
      {initial === '' ? (
        <SproutIcon size={size / 2} color={avatarInk} />
      ) : (
        <Text
          kind="strong"
          maxFontSizeMultiplier={1}
          style={{ color: avatarInk, fontSize: size * 0.46, lineHeight: size * 0.7 }}
        >
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
}
