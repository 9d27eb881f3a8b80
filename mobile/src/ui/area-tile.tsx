import { View } from 'react-native';
import type { Area } from '@daily-play/domain/areas';
import {
  FootprintsIcon,
  HandIcon,
  HeartIcon,
  MessageCircleIcon,
  MusicIcon,
  PaletteIcon,
  PuzzleIcon,
  ShirtIcon,
  UsersIcon,
  type Icon,
} from './icons';
import { layout } from './layout';
import { useTheme } from './theme';

export const AREA_ICONS: Record<Area, Icon> = {
  sensory: HandIcon,
  motor: FootprintsIcon,
  speech: MessageCircleIcon,
  thinking: PuzzleIcon,
  emotions: HeartIcon,
  social: UsersIcon,
  creativity: PaletteIcon,
  'self-care': ShirtIcon,
  'language-music': MusicIcon,
};

export function AreaTile({
  area,
  size = 54,
  icon: Glyph = AREA_ICONS[area],
}: {
  area: Area;
  size?: number;
  icon?: Icon;
}) {
  const { ground, ink } = useTheme().area(area);
  return (
    <View
      aria-hidden
      style={[
        layout.centre,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: ground },
      ]}
    >
      <Glyph size={size / 2} color={ink} />
    </View>
  );
}
