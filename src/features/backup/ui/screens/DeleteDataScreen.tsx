import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppNavigation } from '@/shared/navigation/routes';
import { Button } from '@/shared/ui/Button';
import { Card, ListCard } from '@/shared/ui/Card';
import { Header } from '@/shared/ui/Header';
import { ListRow } from '@/shared/ui/ListRow';
import { Screen, ScrollBody } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';

import { useDeleteAllData } from '../../application/useDeleteAllData';
import { DELETE_KEYWORD, isDeleteKeyword } from '../../domain/backupForms';
import { getDeleteErrorMessage } from '../backupMessages';
import { ErrorNotice } from '../components/ErrorNotice';

export function DeleteDataScreen() {
  const navigation = useAppNavigation();
  const [confirmation, setConfirmation] = useState('');
  const deleteAll = useDeleteAllData();
  const startDeletion = () => {
    Keyboard.dismiss();
    deleteAll.mutate();
  };
  return (
    <Screen>
      <Header title="Delete all data" hasBackButton />
      <ScrollBody
        footer={
          <>
            {deleteAll.isError && <ErrorNotice {...getDeleteErrorMessage(deleteAll.error)} />}
            <Button
              label="Delete everything"
              variant="danger"
              isDisabled={!isDeleteKeyword(confirmation)}
              isLoading={deleteAll.isPending}
              onPress={startDeletion}
            />
          </>
        }
      >
        <Card className="gap-3 p-4">
          <Text role="heading" variant="heading">
            This cannot be undone
          </Text>
          <Text color="textSecondary">
            Your meals, photos, water, fasts, weights, reflections, Ask messages, reminders and
            settings will be erased from this phone. A Full Access subscription continues until you
            cancel it.
          </Text>
          <TextField
            label={`Type ${DELETE_KEYWORD} to confirm`}
            value={confirmation}
            onChangeText={setConfirmation}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
        </Card>
        <ListCard>
          <ListRow
            icon="shield-lock-outline"
            title="Make a backup first"
            subtitle="Files you saved elsewhere are not deleted"
            onPress={() => navigation.navigate('CreateBackup')}
          />
          <ListRow
            icon="star-four-points-outline"
            accent="yellow"
            title="Check your subscription"
            subtitle="Only your app store can cancel it"
            onPress={() => navigation.navigate('Subscription')}
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
