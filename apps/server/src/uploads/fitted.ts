import { PROOF_LIMITS } from '@field-agent/domain';
import type { Sharp } from 'sharp';

export function fitted(image: Sharp): Sharp {
  const { photoEdge } = PROOF_LIMITS;
  return image.resize(photoEdge, photoEdge, { fit: 'inside', withoutEnlargement: true });
}
