import { Drawer, Modal, type ModalProps } from '@mantine/core';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { useFocusReturn } from './focus.ts';

type Props = Pick<ModalProps, 'title' | 'size' | 'closeOnClickOutside' | 'onClose' | 'children'> & {
  /** At the window's edge, for a list to read. */
  aside?: boolean;
};

const CoverDialogBeneath = createContext((_isCovered: boolean) => {});

/** Open for as long as it is rendered. Of two that are nested, Escape closes only the inner one. */
export function Dialog({ aside, ...props }: Props): ReactNode {
  const [isCovered, setCovered] = useState(false);
  const cover = use(CoverDialogBeneath);
  useEffect(() => {
    cover(true);
    return () => cover(false);
  }, [cover]);
  useFocusReturn();
  const Frame = aside ? Drawer : Modal;
  return (
    <CoverDialogBeneath value={setCovered}>
      <Frame opened closeOnEscape={!isCovered} {...props} />
    </CoverDialogBeneath>
  );
}
