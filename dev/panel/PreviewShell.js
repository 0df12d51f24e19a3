import { useState } from 'react';
import CameraSection from './CameraSection';
import DeviceSection from './DeviceSection';
import LabelledSelect from './LabelledSelect';
import LoginSection from './LoginSection';
import './panel.css';
import PushSection from './PushSection';

const FRAME_SIZES = {
  phone: { width: 390, height: 810 },
  'small phone': { width: 320, height: 568 },
  tablet: { width: 1024, height: 768 },
};

/** The app in a device frame, beside the controls of its simulated phone. */
const PreviewShell = () => {
  const [sizeName, setSizeName] = useState('phone');
  const [frame, setFrame] = useState(null);

  const handleFrameLoad = ({ target: { contentWindow } }) =>
    setFrame({
      device: contentWindow.device,
      restartApp: () => contentWindow.location.reload(),
    });

  return (
    <main className="shell">
      <iframe
        title="CheckAhead"
        src="/?device"
        {...FRAME_SIZES[sizeName]}
        onLoad={handleFrameLoad}
      />
      {frame && (
        <aside>
          <LoginSection />
          <DeviceSection {...frame}>
            <LabelledSelect
              label="Size"
              options={Object.keys(FRAME_SIZES)}
              value={sizeName}
              onChange={setSizeName}
            />
          </DeviceSection>
          <CameraSection {...frame} />
          <PushSection {...frame} />
        </aside>
      )}
    </main>
  );
};

export default PreviewShell;
