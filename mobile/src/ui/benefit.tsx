import type { Area } from '@daily-play/domain/areas';
import { AreaTile } from './area-tile';
import type { Icon } from './icons';
import { Row } from './layout';
import { Text } from './text';

export const Benefit = ({ tint, icon, text }: { tint: Area; icon: Icon; text: string }) => (
  <Row>
    <AreaTile area={tint} icon={icon} size={40} />
    <Text>{text}</Text>
  </Row>
);
