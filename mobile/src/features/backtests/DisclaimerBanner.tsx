import { Banner } from '@/components';

export function DisclaimerBanner() {
  return (
    <Banner message="Simulated results for education. Not advice, and no promise about future performance." />
  );
}
