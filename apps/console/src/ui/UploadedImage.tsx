import { Image, type ImageProps, Skeleton, Text } from '@mantine/core';
import { type ReactNode, useCallback } from 'react';
import { useApi } from '../api/queries.ts';

/** An upload needs the caller's token, which an `img` cannot send. */
export function UploadedImage({
  uploadKey,
  alt,
  ...props
}: ImageProps & { uploadKey: string; alt: string }): ReactNode {
  const { data: blob, error } = useApi('GET /uploads/{key}', { params: { key: uploadKey } }, []);
  const show = useCallback(
    (image: HTMLImageElement) => {
      if (blob) image.src = URL.createObjectURL(blob);
      return () => URL.revokeObjectURL(image.src);
    },
    [blob],
  );
  if (error) return <Text c="dimmed">{`${alt}: ${error.message}`}</Text>;
  return blob ? <Image {...props} ref={show} alt={alt} /> : <Skeleton h={props.h} w={props.h} />;
}
