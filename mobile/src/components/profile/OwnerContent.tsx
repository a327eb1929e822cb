import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnerPostList } from '../feed/OwnerPostList';
import { OwnerListingList } from '../housing/OwnerListingList';
import { OwnerItemList } from '../market/OwnerItemList';
import { ChipGroup } from '../ui/ChipGroup';
import { Column } from '../ui/Flex';

const SECTIONS = ['listings', 'items', 'posts'] as const;
const LISTS = { listings: OwnerListingList, items: OwnerItemList, posts: OwnerPostList };

type Props = Readonly<{ ownerId: string; header?: ReactNode }>;

/** A user's listings, items and posts. `header` scrolls with them. */
export function OwnerContent({ ownerId, header }: Props) {
  const { t } = useTranslation();
  const [section, setSection] = useState<keyof typeof LISTS>('listings');
  const List = LISTS[section];
  const options = SECTIONS.map((value) => ({ value, label: t(`profile.${value}`) }));
  return (
    <List
      ownerId={ownerId}
      header={
        <Column gap={12}>
          {header}
          <ChipGroup
            label={t('profile.content')}
            options={options}
            value={section}
            onChange={setSection}
          />
        </Column>
      }
    />
  );
}
