import type { Area } from '@daily-play/domain/areas';
import { AreaTile } from './area-tile';
import type { Icon } from './icons';
import { Row } from './layout';
import { Ornament } from './ornament';
import { Text } from './text';

export const Benefit = ({ tint, icon, text }: { tint: Area; icon: Icon; text: string }) => (
  <Row>
    <Ornament>
      <AreaTile area={tint} icon={icon} size={40} />
    </Ornament>
    <Text>{text}</Text>
  </Row>
);
