import { useState } from 'react';
import { Image } from 'react-native';
import { sizes, toneColors, type Tone } from '../theme';
import { AppText } from './AppText';
import { Tile } from './Tile';

interface AvatarProps {
  name: string;
  imageUri?: string | null;
  /** A picture that failed to load is tried again when this changes. */
  retryKey?: number;
  tone?: Tone;
  size?: number;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

/** Shows the picture, or the name's initials when there is none or it fails to load. */
export function Avatar({
  name,
  imageUri,
  retryKey = 0,
  tone = 'primary',
  size = sizes.tile,
}: AvatarProps) {
  const attempt = `${retryKey} ${imageUri}`;
  const [failedAttempt, setFailedAttempt] = useState<string | null>(null);

  if (imageUri && attempt !== failedAttempt) {
    return (
      <Tile tone="neutral" size={size}>
        <Image
          source={{ uri: imageUri }}
          style={{ width: size, height: size }}
          resizeMethod="resize"
          onError={() => setFailedAttempt(attempt)}
        />
      </Tile>
    );
  }
  return (
    <Tile tone={tone} size={size}>
      <AppText
        variant={size > sizes.fab ? 'figure' : 'amount'}
        color={toneColors[tone].foreground}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </Tile>
  );
}
