type Props = Readonly<{ targetType: 'listing' | 'item'; target: { id: string; ownerId: string } }>;

export const FavoriteButton: (props: Props) => null = () => null;
