export const LEGAL_DOCUMENTS = [
  { name: 'rules', icon: 'people-outline' },
  { name: 'terms', icon: 'document-text-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
  { name: 'contact', icon: 'mail-outline' },
] as const;

export const LEGAL_SECTION_ICONS = {
  account: 'person-outline',
  audience: 'eye-outline',
  changes: 'create-outline',
  content: 'images-outline',
  data: 'folder-outline',
  deals: 'swap-horizontal-outline',
  deletion: 'trash-outline',
  device: 'phone-portrait-outline',
  emergency: 'warning-outline',
  honesty: 'checkmark-circle-outline',
  moderation: 'flag-outline',
  operator: 'business-outline',
  processors: 'server-outline',
  prohibited: 'ban-outline',
  purposes: 'help-circle-outline',
  respect: 'heart-outline',
  retention: 'time-outline',
  rights: 'shield-checkmark-outline',
} as const;

export type LegalDocumentName = (typeof LEGAL_DOCUMENTS)[number]['name'];
export type LegalSectionName = keyof typeof LEGAL_SECTION_ICONS;
export type LegalSection = { title: string; paragraphs: string[] };

export type LegalText = {
  title: string;
  summary: string;
  sections: Partial<Record<LegalSectionName, LegalSection>>;
};
