import { FAIR_USE_TEXT } from '../accessText';
import { DocumentScreen, type DocumentSection } from '../components/DocumentScreen';

const SECTIONS: DocumentSection[] = [
  {
    icon: 'notebook-outline',
    accent: 'primary',
    title: 'Using Platenote',
    paragraphs: [
      'Platenote is a food journal for people aged 13 and over. The journal is free, and what you put in it is yours.',
      'It is stored only on your phone. If the phone is lost or the app is removed, it can be recovered only from a backup that you made.',
    ],
  },
  {
    icon: 'stethoscope',
    accent: 'pink',
    title: 'Not medical advice',
    paragraphs: [
      'Platenote gives general nutrition and fitness information. Food values, estimates and AI answers can be wrong, so never rely on them for allergies, medication doses or treating a condition.',
    ],
  },
  {
    icon: 'star-four-points-outline',
    accent: 'yellow',
    title: 'Full Access',
    paragraphs: [
      'Full Access adds photo, label and description scans, and Ask. Your App Store or Google Play account is charged the price shown when you subscribe, and again every 3 months until you cancel. If you are under 18, ask a parent or guardian first.',
      'Cancel with “Manage subscription”, under Subscription in Settings, at least 24 hours before the next renewal. You keep Full Access until the end of the period you paid for. Removing the app or deleting your data does not cancel it.',
      'The store handles refunds and tells you before a price change. When Full Access ends, your whole journal stays readable and editable.',
    ],
  },
  {
    icon: 'timer-sand',
    accent: 'violet',
    title: 'Fair use',
    paragraphs: [
      `A subscription includes up to ${FAIR_USE_TEXT}, shared by every phone that uses it. Failed attempts don’t count, and unused ones don’t carry over.`,
      'AI features, food search and barcode lookup need an internet connection and may sometimes be unavailable. Send only photos and text that you have the right to share.',
    ],
  },
  {
    icon: 'scale-balance',
    accent: 'blue',
    title: 'Your rights',
    paragraphs: [
      'Your store’s standard licence terms also apply. Nothing here limits your rights under consumer law. For help, use the support contact on Platenote’s store page.',
    ],
  },
];

export function TermsScreen() {
  return <DocumentScreen title="Terms" subtitle="Platenote and Full Access" sections={SECTIONS} />;
}
