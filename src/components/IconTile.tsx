import { sizes, toneColors, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tile } from './Tile';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = sizes.tile }: IconTileProps) {
  return (
    <Tile tone={tone} size={size}>
      <Icon name={icon} size={size / 2} color={toneColors[tone].foreground} />
    </Tile>
  );
}
