import { useApiSession } from '@/features/subscription/application/useApiSession';
import { getRemainingCount, type MeteredFeature } from '@/features/subscription/domain/usage';
import type { ApiSession } from '@/features/subscription/infrastructure/apiSession';
import { useServices } from '@/shared/services/services';
import { Button } from '@/shared/ui/Button';
import { showToast } from '@/shared/ui/Toast';
import { useMutation } from '@tanstack/react-query';

import { FakeBilling } from '../FakeBilling';

function sendSampleRequest(session: ApiSession, feature: MeteredFeature): Promise<unknown> {
  if (feature === 'asks') {
    return session.sendMeteredRequest(feature, (client) =>
      client.POST('/ai/ask', { body: { text: 'Which foods are high in fibre?' } }),
    );
  }
  return session.sendMeteredRequest(feature, (client) =>
    client.POST('/ai/scan', {
      body: { kind: 'describe', text: 'one banana' },
      bodySerializer(body) {
        const form = new FormData();
        for (const [name, value] of Object.entries(body)) form.append(name, value);
        return form;
      },
    }),
  );
}

async function exhaustQuota(session: ApiSession, feature: MeteredFeature): Promise<void> {
  await session.refreshEntitlement();
  const { entitlement } = session.accessStore.getState();
  if (!entitlement?.fullAccess) throw new Error('Grant Full Access first');
  const requestCount = getRemainingCount(entitlement.usage[feature]);
  for (let index = 0; index < requestCount; index++) await sendSampleRequest(session, feature);
}

interface CommandButtonProps {
  label: string;
  runCommand: () => Promise<unknown>;
  onDone: () => void;
}

function CommandButton({ label, runCommand, onDone }: CommandButtonProps) {
  const { refreshEntitlement } = useApiSession();
  const { mutate, isPending } = useMutation({
    mutationFn: () => runCommand().then(refreshEntitlement),
    onSuccess: onDone,
    onError: (error) => showToast(error.message),
    meta: { errorToast: false },
  });
  return <Button label={label} variant="secondary" isLoading={isPending} onPress={mutate} />;
}

export function FullAccessControls({ onDone }: { onDone: () => void }) {
  const { billing } = useServices();
  const session = useApiSession();
  if (!(billing instanceof FakeBilling)) return null;
  const commands = {
    'Grant Full Access': () => billing.purchase(),
    'Expire Full Access': () => billing.expireSubscription(),
    'Use up scans': () => exhaustQuota(session, 'scans'),
    'Use up questions': () => exhaustQuota(session, 'asks'),
  };
  return Object.entries(commands).map(([label, runCommand]) => (
    <CommandButton key={label} label={label} runCommand={runCommand} onDone={onDone} />
  ));
}
