import { useState } from 'react';
import type { IconName, MenuAction } from '../../types/ui';
import { ActionSheet } from './ActionSheet';
import { IconButton } from './IconButton';

type Props = Readonly<{
  label: string;
  actions: readonly MenuAction[];
  icon?: IconName;
  variant?: 'surface' | 'muted' | 'plain';
}>;

/** The overflow menu. */
export function MenuButton({ label, actions, icon = 'ellipsis-horizontal', variant }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} label={label} variant={variant} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={label} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
