import { type ReactNode, useEffect, useState } from 'react';
import { Image, type ImageProps } from 'react-native';
import { files } from '../../device/files';
import { reportError } from '../../phone/errors';

/** A photo or signature in the phone's own storage. */
export function StoredImage({
  name,
  ...props
}: Omit<ImageProps, 'source'> & { name: string; 'aria-label': string }): ReactNode {
  const [uri, setUri] = useState<string>();
  useEffect(() => void files.uriOf(name).then(setUri, reportError), [name]);
  return <Image {...props} accessible role="img" source={uri ? { uri } : undefined} />;
}
