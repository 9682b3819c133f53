import { DocumentScreen, type DocumentSection } from '../components/DocumentScreen';

const SECTIONS: DocumentSection[] = [
  {
    icon: 'cellphone-lock',
    accent: 'primary',
    title: 'Your journal stays here',
    paragraphs: [
      'Meals, photos, water, fasts, weights, reflections and settings are stored only on this phone, and are left out of its cloud backups. There is no account and no advertising.',
      'Everything that leaves the phone is listed below.',
    ],
  },
  {
    icon: 'magnify',
    accent: 'blue',
    title: 'Food search and barcodes',
    paragraphs: [
      'The words you search for and the number of a barcode go to Platenote’s server to find the food. They carry no identifier, and are not stored or logged.',
      'Like any website, the server sees your IP address. It holds it briefly in memory to limit abuse, and does not store or log it.',
    ],
  },
  {
    icon: 'barcode-scan',
    accent: 'cyan',
    title: 'The Android barcode scanner',
    paragraphs: [
      'Barcodes are read on the phone, and the camera picture is not sent anywhere.',
      'On Android the scanner is Google’s ML Kit, which sends Google its own diagnostics: the phone’s model and system version, the app’s name and version, an identifier for this installation, and how the scanner is used and performs. Google’s privacy policy applies to them. On iPhone it is not used.',
    ],
  },
  {
    icon: 'creation-outline',
    accent: 'violet',
    title: 'AI features, once you turn them on',
    paragraphs: [
      'A scan sends the photo, with any note, or the description. Photos are made smaller and their location is removed first.',
      'Ask sends your question and the last few messages. If you include today’s totals, it adds your calories, protein, carbs and fat, your targets for those four, and your water.',
      'An AI model on Platenote’s server reads these and answers. The server keeps none of them. It records only that a scan or question was used, and when, and deletes that after 7 days.',
      'If you report an answer, that answer and your comment are emailed to the people who run Platenote.',
    ],
  },
  {
    icon: 'star-four-points-outline',
    accent: 'yellow',
    title: 'Full Access',
    paragraphs: [
      'The App Store or Google Play takes the payment under its own privacy policy. Platenote never sees your card. Each time you open the app, it asks the store whether you have a subscription.',
      'If you do, the app sends the store’s receipt and a random install ID to Platenote’s server, which checks the receipt with the store. AI requests carry that ID. If you have never subscribed, no ID is sent.',
      'The server keeps the install ID for 30 days after its last use. It keeps a one-way fingerprint of the subscription, with its dates and whether it renews, for 180 days after it ends.',
    ],
  },
  {
    icon: 'export-variant',
    accent: 'orange',
    title: 'Backups and exports',
    paragraphs: [
      'A backup or CSV file goes only where you share it. Backups are encrypted with your passphrase, which no one can recover. CSV files are not encrypted.',
    ],
  },
  {
    icon: 'trash-can-outline',
    accent: 'pink',
    title: 'Deleting your data',
    paragraphs: [
      '“Delete all data” in Settings erases your journal and the install ID from this phone. It does not cancel a subscription or delete files you have shared.',
      'For a question about privacy, use the support contact on Platenote’s store page.',
    ],
  },
];

export function PrivacyScreen() {
  return <DocumentScreen title="Privacy" subtitle="What leaves your phone" sections={SECTIONS} />;
}
