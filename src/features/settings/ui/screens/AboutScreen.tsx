import Constants from 'expo-constants';

import { MEDICAL_DISCLAIMER } from '@/features/preferences/domain/settings';
import { useAppNavigation } from '@/shared/navigation/routes';
import { ListCard } from '@/shared/ui/Card';
import { Header } from '@/shared/ui/Header';
import { ListRow } from '@/shared/ui/ListRow';
import { MarkdownText } from '@/shared/ui/MarkdownText';
import { Screen, ScrollBody } from '@/shared/ui/Screen';

import { SettingCard } from '../components/SettingCard';

const DATA_SHARING_SUMMARY = `Your journal stays on this phone, with no account and no cloud copy.

**Food searches and barcodes** go to our server to be looked up, and are not stored.

**With Full Access,** a random install ID and your store receipt confirm your subscription.

**With AI features on,** the photos, descriptions and questions that you submit are sent to be answered, with today’s totals and targets only if you attach them. Our server does not keep them. An answer that you report is emailed to us.

**Backups and CSV exports** go only where you send them.

**On Android,** the barcode scanner sends Google its own diagnostics. The privacy policy lists them.`;

const FOOD_DATA_CREDITS = `[FoodData Central](https://fdc.nal.usda.gov), from the U.S. Department of Agriculture, is in the public domain.

Contains information from [Open Food Facts](https://world.openfoodfacts.org), which is made available under the [Open Database License (ODbL)](https://opendatacommons.org/licenses/odbl/1-0/).`;

export function AboutScreen() {
  const navigation = useAppNavigation();
  const version = Constants.expoConfig?.version;
  return (
    <Screen>
      <Header title="About Platenote" subtitle={version && `Version ${version}`} hasBackButton />
      <ScrollBody>
        <SettingCard icon="heart-outline" accent="pink" title="Not medical advice">
          <MarkdownText variant="body">{MEDICAL_DISCLAIMER}</MarkdownText>
        </SettingCard>
        <SettingCard icon="cellphone-lock" accent="violet" title="What leaves your phone">
          <MarkdownText variant="body">{DATA_SHARING_SUMMARY}</MarkdownText>
        </SettingCard>
        <SettingCard icon="food-apple-outline" accent="orange" title="Food data">
          <MarkdownText variant="body">{FOOD_DATA_CREDITS}</MarkdownText>
        </SettingCard>
        <ListCard>
          <ListRow
            icon="shield-lock-outline"
            title="Privacy policy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="file-document-outline"
            accent="blue"
            title="Terms of use"
            onPress={() => navigation.navigate('Terms')}
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
