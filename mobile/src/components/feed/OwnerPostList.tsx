import type { OwnerListProps } from '../../types/ui';

export const OwnerPostList: (props: OwnerListProps) => null = () => null;
