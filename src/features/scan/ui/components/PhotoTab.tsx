import { PhotoScanForm } from './PhotoScanForm';
import { ScanFlow } from './ScanFlow';
import { useScan } from '../../application/useScan';

export function PhotoTab() {
  const scan = useScan('meal');
  return (
    <ScanFlow scan={scan}>
      <PhotoScanForm kind="meal" onSubmit={scan.startScan} />
    </ScanFlow>
  );
}
