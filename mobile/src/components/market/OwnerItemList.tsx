import type { OwnerListProps } from '../../types/ui';

export const OwnerItemList: (props: OwnerListProps) => null = () => null;
