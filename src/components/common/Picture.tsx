import { useState, type ReactElement } from 'react';
import { Image } from 'react-native';
import { picturesFiles } from '../../../assets/picturesFiles';
import { useColors } from '../../providers/ThemeProvider';
import Icon from './Icon';

interface Props {
  name: string;
  size: number;
}

/** A word's picture. It is decoration to a screen reader, which has the meaning beside it. */
export function Picture({ name, size }: Props): ReactElement {
  const colors = useColors();
  const [failedName, setFailedName] = useState<string>();
  const file = picturesFiles[`${name}.png`];
  if (!file || failedName === name) return <Icon name="image-off-outline" color={colors.faintRule} size={size} />;
  return (
    <Image
      aria-hidden
      source={file()}
      fadeDuration={0}
      style={{ width: size, height: size }}
      onError={() => setFailedName(name)}
    />
  );
}
