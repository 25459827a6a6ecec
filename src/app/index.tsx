import { Page } from '@/components/Page';
import { Slider } from '@/components/Slider';

export default function Home() {
  return (
    <Page>
      <Slider label="Spacing" value={10} max={100} onChange={() => {}} />
    </Page>
  );
}
