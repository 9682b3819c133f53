import { useRoute } from '@react-navigation/native';

import type { ScreenProps } from '@/shared/navigation/routes';
import { Notice } from '@/shared/ui/Notice';

import { PhotoScanForm } from './PhotoScanForm';
import { ScanFlow } from './ScanFlow';
import { useScan } from '../../application/useScan';

export function LabelTab() {
  const barcode = useRoute<ScreenProps<'AddFood'>['route']>().params?.barcode;
  const scan = useScan('label', barcode);
  const notice = barcode ? (
    <Notice icon="barcode">Your next scan of the barcode will find this food</Notice>
  ) : null;
  return (
    <ScanFlow scan={scan}>
      <PhotoScanForm kind="label" notice={notice} onSubmit={scan.startScan} />
    </ScanFlow>
  );
}
